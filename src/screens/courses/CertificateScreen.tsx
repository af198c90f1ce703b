import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificate } from '../../api/courses';
import {
  AppText,
  Banner,
  Button,
  isAccessError,
  QueryView,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { ShareLinkSheet } from '../../components/page';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ScreenProps } from '../../navigation/types';
import { CertificateCard } from './components/CertificateCard';

export function CertificateScreen({
  route,
}: ScreenProps<'Certificate'>): ReactElement {
  const { t } = useTranslation(['courses', 'common']);
  const { certificateId } = route.params;
  const { getPublicUrl, openUrl } = useSystemActions();
  const query = useCertificate(certificateId);
  const [isSharing, setIsSharing] = useState(false);
  const url = getPublicUrl(`/certificate/${certificateId}`);
  const canShare = query.data && !isAccessError(query.error);
  return (
    <Screen
      title={t('certificate.title')}
      footer={
        canShare && (
          <Button
            label={t('common:share')}
            icon="share-outline"
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {certificate => (
          <ScreenScroll>
            <CertificateCard certificate={certificate} />
            <Banner
              tone="success"
              icon="shield-checkmark"
              title={t('certificate.verification')}
              message={t('certificate.verificationHint')}
              onPress={() => openUrl(url)}
            />
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              isCentered
              selectable
            >
              {t('certificate.number', { id: certificate.id })}
            </AppText>
            {isSharing && (
              <ShareLinkSheet
                title={t('certificate.title')}
                url={url}
                message={t('certificate.shareMessage', {
                  title: certificate.courseTitle,
                })}
                onClose={() => setIsSharing(false)}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
