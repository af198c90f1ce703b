import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../../../components/common';
import { useSystemActions } from '../../../hooks/useSystemActions';

interface ShareButtonProps extends Pick<IconButtonProps, 'variant'> {
  text: string;
  /** Of the public web page. */
  path: string;
}

export function ShareButton({
  text,
  path,
  variant,
}: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareText, getPublicUrl } = useSystemActions();
  return (
    <IconButton
      icon="share-outline"
      variant={variant}
      label={t('share')}
      onPress={() => shareText(`${text}\n${getPublicUrl(path)}`)}
    />
  );
}
