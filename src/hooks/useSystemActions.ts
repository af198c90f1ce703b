import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/common/overlayStore';
import { usePlatform } from '../platform';

interface SystemActions {
  copyText(text: string): void;
  shareText(text: string): void;
  openUrl(url: string): void;
  /** The public address of a server page, for example `/@ana-kite`. */
  getPublicUrl(path: string): string;
}

/** Clipboard, share sheet and external links, with their feedback. */
export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { clipboard, shareSheet, links, config } = usePlatform();
  return useMemo(
    () => ({
      copyText(text) {
        clipboard.setText(text);
        showToast(t('copied'));
      },
      shareText: text => shareSheet.shareText(text).catch(showErrorToast),
      openUrl: url =>
        links.openUrl(url).catch(() => showToast(t('cannotOpenLink'))),
      getPublicUrl: path => config.apiUrl + path,
    }),
    [t, clipboard, shareSheet, links, config],
  );
}
