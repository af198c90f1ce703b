import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import type { LocalMedia, MediaPicker } from '../../platform/media';

function convertAsset({
  uri,
  type,
  width = 0,
  height = 0,
  fileSize = 0,
}: Asset): LocalMedia[] {
  return uri
    ? [
        {
          kind: type?.startsWith('video/') ? 'video' : 'image',
          uri,
          width,
          height,
          sizeBytes: fileSize,
        },
      ]
    : [];
}

export const nativeMediaPicker: MediaPicker = {
  async pickMedia({ source, allowsVideo, maximumCount }) {
    const { assets = [], errorCode } = await (source === 'camera'
      ? launchCamera({ mediaType: 'photo' })
      : launchImageLibrary({
          mediaType: allowsVideo ? 'mixed' : 'photo',
          selectionLimit: maximumCount,
          // iOS then exports H.264 instead of HEVC, which not every Android phone can play.
          assetRepresentationMode: 'compatible',
        }));
    if (errorCode) {
      return errorCode === 'permission' ? 'permissionDenied' : 'unavailable';
    }
    return assets.flatMap(convertAsset);
  },
};
