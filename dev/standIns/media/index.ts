import type {
  ImageResizer,
  LocalMedia,
  MediaAdapters,
  MediaPicker,
} from '../../../src/platform/media';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function describeFile(file: File): LocalMedia {
  const kind = file.type.startsWith('video/') ? 'video' : 'image';
  return {
    kind,
    uri: URL.createObjectURL(file),
    width: 0,
    height: 0,
    sizeBytes: file.size,
  };
}

/** The browser's file chooser stands in for both the library and the camera. */
const mediaPicker: MediaPicker = {
  pickMedia: ({ source, allowsVideo, maximumCount }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept =
        allowsVideo && source === 'library' ? 'image/*,video/*' : 'image/*';
      input.multiple = source === 'library' && maximumCount > 1;
      input.addEventListener('change', () =>
        resolve(Array.from(input.files ?? [], describeFile)),
      );
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};

const imageResizer: ImageResizer = {
  async shrinkImage(uri, maximumSizePx) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(
      1,
      maximumSizePx / Math.max(bitmap.width, bitmap.height),
    );
    const [width, height] = [bitmap.width, bitmap.height].map(size =>
      Math.ceil(size * scale),
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return {
      kind: 'image',
      uri: URL.createObjectURL(blob),
      width,
      height,
      sizeBytes: blob.size,
    };
  },
};

async function createUploadBody({ uri }: LocalMedia): Promise<FormData> {
  const body = new FormData();
  body.append('file', await readBlob(uri));
  return body;
}

export function createMediaStandIns(): MediaAdapters {
  return {
    mediaPicker,
    imageResizer,
    VideoPlayer: BrowserVideoPlayer,
    createUploadBody,
  };
}
