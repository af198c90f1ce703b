import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificates } from '../../../api/courses';
import {
  ListRow,
  PagedList,
  type EmptyStateProps,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';

export function CertificateList({
  emptyAction,
}: {
  emptyAction: EmptyStateProps['action'];
}): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const query = useCertificates();
  return (
    <PagedList
      query={query}
      getKey={certificate => certificate.id}
      renderItem={({ id, courseTitle, issuerName, issuedAt }) => (
        <ListRow
          icon="ribbon"
          accent="coral"
          title={courseTitle}
          subtitle={`${issuerName} · ${formatDate(issuedAt)}`}
          onPress={() => navigation.push('Certificate', { certificateId: id })}
        />
      )}
      emptyState={{
        icon: 'ribbon-outline',
        accent: 'green',
        title: t('empty.certificates.title'),
        message: t('empty.certificates.message'),
        action: emptyAction,
      }}
    />
  );
}
