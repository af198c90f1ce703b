import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimQueue, useDecideClaim, type Claim } from '../../api/claims';
import {
  AppText,
  PagedList,
  Sheet,
  showToast,
  TextField,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { ClaimCard, type ClaimOutcome } from './components/ClaimCard';
import { SubmitFooter } from './components/SubmitFooter';

interface Decision {
  claim: Claim;
  outcome: ClaimOutcome;
}

function DecisionSheet({
  claim,
  outcome,
  onClose,
}: Decision & { onClose(): void }): ReactElement {
  const { t } = useTranslation('business');
  const decideClaim = useDecideClaim(claim.id);
  const [reason, setReason] = useState('');

  function submitDecision(): void {
    decideClaim.mutate(
      { status: outcome, reason },
      {
        onSuccess() {
          onClose();
          showToast(t(`queue.${outcome}.done`));
        },
      },
    );
  }

  return (
    <Sheet
      isVisible
      title={t(`queue.${outcome}.title`)}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t(`queue.${outcome}.action`)}
          mutation={decideClaim}
          isDisabled={outcome === 'rejected' && !reason.trim()}
          onSubmit={submitDecision}
        />
      }
    >
      <AppText color="onSurfaceVariant">
        {t(`queue.${outcome}.message`, { name: claim.claimant.displayName })}
      </AppText>
      <TextField
        label={t(`queue.${outcome}.reason`)}
        value={reason}
        onChangeText={setReason}
        maxLength={BUSINESS_LIMITS.reasonLength}
        multiline
      />
    </Sheet>
  );
}

export function ClaimQueueScreen(): ReactElement {
  const { t } = useTranslation(['business', 'admin']);
  const query = useClaimQueue();
  const [decision, setDecision] = useState<Decision | null>(null);
  return (
    <Screen title={t('admin:queues.claims')}>
      <PagedList
        query={query}
        getKey={claim => claim.id}
        renderItem={claim => (
          <ClaimCard
            claim={claim}
            onDecide={outcome => setDecision({ claim, outcome })}
          />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          accent: 'green',
          title: t('queue.empty'),
          message: t('queue.emptyMessage'),
        }}
      />
      {decision && (
        <DecisionSheet {...decision} onClose={() => setDecision(null)} />
      )}
    </Screen>
  );
}
