import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { AppContext } from '../../../src/context';
import { createMedia } from '../../../src/features/media/uploadService';
import { SERVER_DIRECTORY } from '../../../src/paths';
import { drawCoffee, drawDumplings, drawKhachapuri } from './food';
import {
  drawArmchair,
  drawBedroom,
  drawBicycle,
  drawCat,
  drawGuitar,
  drawLivingRoom,
} from './interiors';
import { drawBeach, drawMountains, drawStorm, drawSunset } from './landscapes';
import { drawPortrait } from './portrait';
import type { Scene } from './shapes';
import { drawConcert, drawFountain, drawMarket, drawStreet } from './streets';

/** Six seconds of `drawSunset` over its phase: H.264, 640 × 480, with a silent AAC track. */
export const SAMPLE_CLIP_PATH = path.join(
  SERVER_DIRECTORY,
  'dev/seed/illustrations/sunset.mp4',
);

const SCENES = {
  sunset: drawSunset,
  beach: drawBeach,
  storm: drawStorm,
  mountains: drawMountains,
  street: drawStreet,
  fountain: drawFountain,
  concert: drawConcert,
  market: drawMarket,
  coffee: drawCoffee,
  khachapuri: drawKhachapuri,
  dumplings: drawDumplings,
  livingRoom: drawLivingRoom,
  bedroom: drawBedroom,
  armchair: drawArmchair,
  bicycle: drawBicycle,
  guitar: drawGuitar,
  cat: drawCat,
  portrait: drawPortrait,
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

export function renderIllustration(scene: SceneName, variant = 0): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">${SCENES[scene](variant)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 });
}

/** Returns the id of an unattached upload. */
export async function uploadIllustration(
  context: AppContext,
  uploaderId: string,
  scene: SceneName,
  variant = 0,
): Promise<string> {
  const media = await createMedia(context, uploaderId, async inputPath => {
    await renderIllustration(scene, variant).toFile(inputPath);
  });
  return media.id;
}

export async function uploadSampleClip(
  context: AppContext,
  uploaderId: string,
): Promise<string> {
  const media = await createMedia(context, uploaderId, inputPath =>
    copyFile(SAMPLE_CLIP_PATH, inputPath),
  );
  return media.id;
}
