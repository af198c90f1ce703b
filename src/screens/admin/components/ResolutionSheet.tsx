import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolveReports, type ResolutionAction } from '../../../api/admin';
import type { ReportTarget } from '../../../api/reports';
import {
  AppText,
  Button,
  FormError,
  Sheet,
  showToast,
  TextField,
} from '../../../components/common';

const MAXIMUM_NOTE_LENGTH = 500;

export interface PendingResolution {
  target: ReportTarget;
  action: ResolutionAction;
}

/** Confirms a decision, with a note for the audit log. Mount it to open it. */
export function ResolutionSheet({
  target,
  action,
  onClose,
}: PendingResolution & { onClose(): void }): ReactElement {
  const { t } = useTranslation('admin');
  const {
    mutate: resolveReports,
    isPending,
    error,
  } = useResolveReports(target);
  const [note, setNote] = useState('');

  function submitResolution(): void {
    resolveReports(
      { action, note },
      {
        onSuccess() {
          onClose();
          showToast(t(`reports.${action}.done`));
        },
      },
    );
  }

  return (
    <Sheet
      isVisible
      title={t(`reports.${action}.title`)}
      onClose={onClose}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t(`reports.${action}.action`)}
            variant={action === 'remove' ? 'destructive' : 'primary'}
            isPending={isPending}
            onPress={submitResolution}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {t(`reports.${action}.message`)}
      </AppText>
      <TextField
        label={t('reports.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAXIMUM_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
