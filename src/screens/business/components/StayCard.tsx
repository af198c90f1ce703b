import { countNights } from '@okolo/map-core/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCloseStayRequest,
  type FinalStayStatus,
  type StayRequest,
} from '../../../api/stays';
import { BusinessRow } from '../../../components/business';
import {
  AppText,
  Badge,
  Button,
  Card,
  confirmAction,
  type ButtonProps,
  type Tone,
} from '../../../components/common';
import { PersonRow } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';

const STATUS_TONES: Record<StayRequest['status'], Tone> = {
  new: 'warning',
  accepted: 'success',
  declined: 'error',
  cancelled: 'neutral',
};
const SIDE_TRANSITIONS = {
  hotel: ['declined', 'accepted'],
  guest: ['cancelled'],
} as const;
const BUTTON_VARIANTS: Record<FinalStayStatus, ButtonProps['variant']> = {
  accepted: 'primary',
  declined: 'secondary',
  cancelled: 'secondary',
};

/** `side` is who is looking. The card shows the other side. */
export function StayCard({
  request,
  side,
}: {
  request: StayRequest;
  side: keyof typeof SIDE_TRANSITIONS;
}): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useAppNavigation();
  const { formatDate, formatRelativeTime } = useFormatters();
  const closeRequest = useCloseStayRequest();
  const { id: requestId, checkIn, checkOut, business } = request;
  const dates = `${formatDate(checkIn)} – ${formatDate(checkOut)}`;
  const sentTime = formatRelativeTime(request.createdAt);
  // Rows are recycled, so a running mutation may belong to another request.
  const pendingStatus =
    closeRequest.isPending && closeRequest.variables.requestId === requestId
      ? closeRequest.variables.status
      : null;

  async function confirmTransition(status: FinalStayStatus): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`stay.transitions.${status}.title`),
      message: t('stay.finalMessage', { dates }),
      confirmLabel: t(`stay.transitions.${status}.action`),
      cancelLabel: t('common:back'),
      isDestructive: status !== 'accepted',
    });
    if (isConfirmed) {
      closeRequest.mutate({ requestId, status });
    }
  }

  return (
    <Card variant="outlined" style={styles.card}>
      {side === 'hotel' ? (
        <PersonRow person={request.guest} subtitle={sentTime} />
      ) : (
        <BusinessRow
          business={business}
          subtitle={sentTime}
          onPress={() =>
            navigation.push('Business', { businessId: business.id })
          }
        />
      )}
      <View style={styles.summary}>
        <View>
          <AppText variant="heading" isNumeric>
            {dates}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('stay.nightCount', { count: countNights(checkIn, checkOut) })} ·{' '}
            {t('stay.guestCount', { count: request.guestCount })}
          </AppText>
        </View>
        <Badge
          tone={STATUS_TONES[request.status]}
          label={t(`stay.statuses.${request.status}`)}
        />
      </View>
      {request.note !== '' && <AppText selectable>{request.note}</AppText>}
      {request.status === 'new' && (
        <View style={styles.actions}>
          {SIDE_TRANSITIONS[side].map(status => (
            <Button
              key={status}
              variant={BUTTON_VARIANTS[status]}
              label={t(`stay.transitions.${status}.action`)}
              isPending={pendingStatus === status}
              onPress={() => confirmTransition(status)}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingTop: spacing.xs, gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
