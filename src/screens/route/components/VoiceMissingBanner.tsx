import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/common';
import { useIsVoiceMissing } from '../../../guidance/useVoice';
import { floatingShadow } from '../../../styles';

export function VoiceMissingBanner(): ReactElement | null {
  const { t } = useTranslation('route');
  return useIsVoiceMissing() ? (
    <Banner
      tone="warning"
      icon="volume-mute-outline"
      title={t('voiceMissing.title')}
      message={t('voiceMissing.message')}
      style={styles.banner}
    />
  ) : null;
}

const styles = StyleSheet.create({ banner: floatingShadow });
