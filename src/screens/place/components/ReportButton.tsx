import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { ReportSheet } from '../../../components/social';

export function ReportButton({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="flag-outline"
        label={t('report.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet
          target={{ targetKind: 'place', targetId: placeId }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
