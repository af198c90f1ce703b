import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type {
  ImageResizer,
  LocalMedia,
  MediaAdapters,
} from '../../platform/media';
import { nativeMediaPicker } from './mediaPicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';

const JPEG_QUALITY = 85;

const imageResizer: ImageResizer = {
  async shrinkImage(sourceUri, maximumSizePx) {
    const rotation = 0;
    const outputPath = null;
    const keepsMetadata = false;
    const { uri, width, height, size } =
      await NativeImageResizer.createResizedImage(
        sourceUri,
        maximumSizePx,
        maximumSizePx,
        'JPEG',
        JPEG_QUALITY,
        rotation,
        outputPath,
        keepsMetadata,
        { mode: 'contain', onlyScaleDown: true },
      );
    return { kind: 'image', uri, width, height, sizeBytes: size };
  },
};

/** React Native reads a part with a `uri` natively, so the file never passes through JavaScript. */
async function createUploadBody({ kind, uri }: LocalMedia): Promise<FormData> {
  const body = new FormData();
  body.append('file', { uri, name: kind, type: 'application/octet-stream' });
  return body;
}

export function createNativeMediaAdapters(): MediaAdapters {
  return {
    mediaPicker: nativeMediaPicker,
    imageResizer,
    VideoPlayer: NativeVideoPlayer,
    createUploadBody,
  };
}
