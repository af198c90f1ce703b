import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useCommunityRequests,
  useDecideRequest,
  type CommunityMember,
} from '../../api/communityMembers';
import { Button, confirmAction, PagedList } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { defineStyles, spacing } from '../../styles';

function RequestRow({
  communityId,
  request,
}: {
  communityId: string;
  request: CommunityMember;
}): ReactElement {
  const { t } = useTranslation('communities');
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const {
    mutate: decideRequest,
    isPending,
    variables,
  } = useDecideRequest(communityId);
  const { person, isInvited, createdAt } = request;
  // The row is recycled, so a pending decision may belong to another person.
  const pendingDecision =
    isPending && variables.userId === person.id ? variables : null;
  const details = [
    `@${person.username}`,
    formatRelativeTime(createdAt),
    isInvited && t('requests.invited'),
  ];

  async function confirmDecline(): Promise<void> {
    if (
      await confirmAction({
        title: person.displayName,
        message: t('requests.declineMessage'),
        confirmLabel: t('requests.decline'),
        isDestructive: true,
      })
    ) {
      decideRequest({ userId: person.id, isApproved: false });
    }
  }

  return (
    <View style={styles.row}>
      <PersonRow
        person={person}
        subtitle={details.filter(Boolean).join(' · ')}
        hasDivider={false}
      />
      <View style={styles.buttons}>
        <Button
          label={t('requests.approve')}
          isCompact
          isPending={pendingDecision?.isApproved}
          isDisabled={pendingDecision?.isApproved === false}
          onPress={() => decideRequest({ userId: person.id, isApproved: true })}
          style={styles.button}
        />
        <Button
          label={t('requests.decline')}
          variant="secondary"
          isCompact
          isDisabled={pendingDecision !== null}
          onPress={confirmDecline}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export function CommunityRequestsScreen({
  route,
}: ScreenProps<'CommunityRequests'>): ReactElement {
  const { t } = useTranslation('communities');
  const { communityId } = route.params;
  return (
    <Screen title={t('requests.title')}>
      <PagedList
        query={useCommunityRequests(communityId)}
        getKey={request => request.person.id}
        renderItem={request => (
          <RequestRow communityId={communityId} request={request} />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          accent: 'green',
          title: t('requests.empty'),
          message: t('requests.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
