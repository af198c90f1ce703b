import { writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import type { MediaProperties } from './schemas';

const MAXIMUM_INPUT_PIXEL_COUNT = 110_000_000;
const IMAGE_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 640;
const JPEG_QUALITY = 82;

/** sharp writes no metadata unless asked to, which removes the location. */
function createJpeg(inputPath: string, sizePx: number): Sharp {
  return sharp(inputPath, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAXIMUM_INPUT_PIXEL_COUNT,
  })
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
}

/** Writes an upright JPEG and its thumbnail. Returns null when the input is not a readable image. */
export async function processImage(
  inputPath: string,
  outputPath: string,
  thumbnailPath: string,
): Promise<MediaProperties | null> {
  const image = await createJpeg(inputPath, IMAGE_SIZE_PX)
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!image) {
    return null;
  }
  const { width, height } = image.info;
  await writeFile(outputPath, image.data);
  await createJpeg(outputPath, THUMBNAIL_SIZE_PX).toFile(thumbnailPath);
  const { dominant } = await sharp(thumbnailPath).stats();
  const dominantColor = `#${Buffer.from([dominant.r, dominant.g, dominant.b]).toString('hex')}`;
  return { kind: 'image', width, height, durationS: null, dominantColor };
}
