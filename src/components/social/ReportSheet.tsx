import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCreateReport,
  type ReportReason,
  type ReportTarget,
} from '../../api/reports';
import {
  Button,
  FormError,
  ListRow,
  Sheet,
  showToast,
  TextField,
  Touchable,
  Icon,
} from '../common';

const MAXIMUM_COMMENT_LENGTH = 500;

const REASONS_BY_KIND: Record<ReportTarget['targetKind'], ReportReason[]> = {
  post: ['spam', 'abuse', 'explicit', 'fraud', 'other'],
  listing: ['fraud', 'spam', 'incorrect', 'explicit', 'other'],
  place: ['incorrect', 'spam', 'fraud', 'other'],
};

interface ReportSheetProps {
  target: ReportTarget;
  onClose(): void;
}

/** Mount it to open it. */
export function ReportSheet({
  target,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation('feed');
  const createReport = useCreateReport();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');

  function finishReport(): void {
    onClose();
    showToast(t('report.sent'));
  }

  const footer = (
    <>
      <FormError error={createReport.error} />
      <Button
        label={t('report.submit')}
        isDisabled={!reason}
        isPending={createReport.isPending}
        onPress={() =>
          reason &&
          createReport.mutate(
            { ...target, reason, comment },
            { onSuccess: finishReport },
          )
        }
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t('report.title')}
      onClose={onClose}
      footer={footer}
    >
      <View role="radiogroup">
        {REASONS_BY_KIND[target.targetKind].map(option => (
          <Touchable
            key={option}
            role="radio"
            label={t(`report.reasons.${option}`)}
            aria-checked={option === reason}
            onPress={() => setReason(option)}
          >
            <ListRow
              title={t(`report.reasons.${option}`)}
              trailing={
                option === reason ? (
                  <Icon name="radio-button-on" size={24} color="primary" />
                ) : (
                  <Icon
                    name="radio-button-off"
                    size={24}
                    color="outlineStrong"
                  />
                )
              }
            />
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('report.comment')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAXIMUM_COMMENT_LENGTH}
      />
    </Sheet>
  );
}
