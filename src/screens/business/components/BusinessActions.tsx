import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasConsent, useSetConsent } from '../../../api/account';
import { useSetBusinessFollowed, type Business } from '../../../api/businesses';
import { useOpenConversation } from '../../../api/messages';
import { useAccount } from '../../../auth/sessionStore';
import { Button, IconButton, showToast } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { VENUE_ACTIONS } from '../extensions';
import { useRecordTap } from '../visitTracking';

function FollowBusinessButton({
  business,
}: {
  business: Business;
}): ReactElement {
  const { t } = useTranslation(['feed', 'business']);
  const setFollowed = useSetBusinessFollowed(business.id);
  const hasMarketingConsent = useHasConsent('marketing');
  const setConsent = useSetConsent();

  function toggleFollow(): void {
    setFollowed(!business.isFollowed);
    if (!business.isFollowed && !hasMarketingConsent) {
      showToast(t('business:page.notificationOffer'), {
        label: t('business:page.turnOn'),
        onPress: () => setConsent('marketing', true),
      });
    }
  }

  return (
    <Button
      label={t(business.isFollowed ? 'people.following' : 'people.follow')}
      icon={business.isFollowed ? 'checkmark' : 'add'}
      variant={business.isFollowed ? 'secondary' : 'primary'}
      onPress={toggleFollow}
      style={styles.follow}
    />
  );
}

export function BusinessActions({
  business,
}: {
  business: Business;
}): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useAppNavigation();
  const recordTap = useRecordTap();
  const conversation = useOpenConversation();
  const { id: businessId, location, name, ownerId } = business;

  if (useAccount().id === ownerId) {
    return (
      <Button
        label={t('page.manage')}
        icon="stats-chart"
        onPress={() => navigation.popTo('BusinessDashboard', { businessId })}
      />
    );
  }

  function openChat(): void {
    recordTap('message');
    conversation.mutate(
      { userId: ownerId },
      {
        onSuccess: ({ id }) =>
          navigation.navigate('Thread', { conversationId: id }),
      },
    );
  }

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <FollowBusinessButton business={business} />
        {location && (
          <IconButton
            icon="navigate-outline"
            variant="square"
            label={t('common:route')}
            onPress={() => {
              recordTap('route');
              navigation.push('RoutePlanner', {
                destination: {
                  ...location,
                  displayName: { primary: name, secondary: null },
                },
              });
            }}
          />
        )}
        <IconButton
          icon="chatbubble-outline"
          variant="square"
          label={t('page.message')}
          isDisabled={conversation.isPending}
          onPress={openChat}
        />
      </View>
      {VENUE_ACTIONS.map((Action, index) => (
        <Action key={index} business={business} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  follow: { flex: 1 },
});
