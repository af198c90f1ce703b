import path from 'node:path';
import type { AppDriver } from './appDriver';

export const SAMPLE_CLIP_PATH = path.join(
  __dirname,
  '../../server/dev/seed/illustrations/sunset.mp4',
);

/** A PNG of the app's current screen, which serves as a photo. */
export async function createPhoto(app: AppDriver) {
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await app.page.screenshot(),
  };
}

export async function pickFiles(app: AppDriver, buttonLabel: string, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonLabel);
  await (await chooser).setFiles(files);
}

export function getFeedChip(app: AppDriver, label: string) {
  return app.page.getByRole('checkbox', { name: label });
}

export async function openComposer(app: AppDriver, text: string) {
  await app.openTab('feed');
  await app.tapButton(app.translate('feed:newPost'));
  await app.getField(app.translate('feed:composer.text')).fill(text);
}
