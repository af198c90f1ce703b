import { useTranslation } from 'react-i18next';
import { MAXIMUM_UPLOAD_SIZE_BYTES } from '../../api/media';
import { usePlatform } from '../../platform';
import type { LocalMedia, PickRequest } from '../../platform/media';
import { showToast } from '../common';

const MAXIMUM_PHOTO_SIZE_PX = 2048;

/** Returns a function that resolves to files ready for upload, and tells the user about any that it leaves out. */
export function useMediaPicker(): (
  request: PickRequest,
) => Promise<LocalMedia[]> {
  const { t } = useTranslation('media');
  const { mediaPicker, imageResizer, links } = usePlatform();

  async function prepareFile(file: LocalMedia): Promise<LocalMedia | null> {
    const preparedFile =
      file.kind === 'image'
        ? await imageResizer
            .shrinkImage(file.uri, MAXIMUM_PHOTO_SIZE_PX)
            .catch(() => null)
        : file;
    if (!preparedFile || preparedFile.sizeBytes > MAXIMUM_UPLOAD_SIZE_BYTES) {
      showToast(
        t(preparedFile ? 'errors.media_too_large' : 'errors.media_unsupported'),
      );
      return null;
    }
    return preparedFile;
  }

  return async request => {
    const result = await mediaPicker.pickMedia(request);
    if (typeof result === 'string') {
      const action = {
        label: t('openSettings'),
        onPress: () => links.openSystemSettings(),
      };
      showToast(t(result), result === 'permissionDenied' ? action : undefined);
      return [];
    }
    if (result.length > request.maximumCount) {
      showToast(t('tooMany', { count: request.maximumCount }));
    }
    const files: LocalMedia[] = [];
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const file of result.slice(0, request.maximumCount)) {
      const preparedFile = await prepareFile(file);
      if (preparedFile) {
        files.push(preparedFile);
      }
    }
    return files;
  };
}
