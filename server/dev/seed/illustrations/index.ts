import path from 'node:path';
import { SERVER_DIRECTORY } from '../../../src/paths';

/** Six seconds of the `sunset` illustration in motion: H.264, 640 × 480, with a silent AAC track. */
export const SAMPLE_CLIP_PATH = path.join(
  SERVER_DIRECTORY,
  'dev/seed/illustrations/sunset.mp4',
);
