import { formatDisplayName } from '@okolo/map-core/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '../../../api/messages';
import {
  AppText,
  Icon,
  Touchable,
  type IconName,
} from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import { DisplayNameText, useDisplayName } from '../../../components/place';
import { useAppNavigation } from '../../../navigation/types';
import { defineStyles, radius, spacing } from '../../../styles';

export type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'read';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  pending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

function SharedPlace({
  place,
}: {
  place: NonNullable<Message['place']>;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const name = useDisplayName(place);
  return (
    <Touchable
      label={formatDisplayName(name)}
      onPress={() => navigation.push('Place', { placeId: place.id })}
      style={styles.place}
    >
      <CategoryIcon category={place.category} size={40} />
      <View style={styles.placeName}>
        <DisplayNameText name={name} numberOfLines={2} />
      </View>
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

interface MessageBubbleProps extends Pick<Message, 'text' | 'place'> {
  photos: ReactNode;
  timeText?: string;
  /** Null for a received message. */
  status: DeliveryStatus | null;
}

export function MessageBubble({
  text,
  place,
  photos,
  timeText,
  status,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const detailColor = status ? 'onInverseSurfaceVariant' : 'onSurfaceVariant';
  return (
    <View
      style={[
        styles.bubble,
        status ? styles.own : styles.received,
        Boolean(photos || place) && styles.wide,
      ]}
    >
      {photos}
      {place && <SharedPlace place={place} />}
      <View style={styles.body}>
        {text !== '' && (
          <AppText
            selectable
            color={status ? 'onInverseSurface' : 'onSurface'}
            style={styles.text}
          >
            {text}
          </AppText>
        )}
        <View style={styles.details}>
          <AppText variant="label" color={detailColor} isNumeric>
            {timeText ?? (status && t(`thread.status.${status}`))}
          </AppText>
          {status && (
            <View
              accessible
              role="img"
              aria-label={t(`thread.status.${status}`)}
            >
              <Icon
                name={STATUS_ICONS[status]}
                size={14}
                color={
                  status === 'read' || status === 'failed'
                    ? 'inversePrimary'
                    : detailColor
                }
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    marginHorizontal: spacing.lg,
    marginVertical: 3,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
  wide: { width: '76%' },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: colors.inverseSurface,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surfaceVariant,
  },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  text: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginLeft: 'auto',
  },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.image,
    backgroundColor: colors.surface,
  },
  placeName: { flex: 1 },
}));
