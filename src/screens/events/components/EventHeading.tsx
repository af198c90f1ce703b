import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../../api/events';
import { AppText, Badge, Icon, type Tone } from '../../../components/common';
import { MediaImage } from '../../../components/media';
import { radius, spacing, useTheme } from '../../../styles';
import { CATEGORY_APPEARANCES } from '../eventAppearance';
import type { EventPhase } from '../eventTimes';

const PHASE_TONES = {
  inProgress: 'success',
  ended: 'neutral',
  cancelled: 'error',
} satisfies Record<string, Tone>;

export function EventHeading({
  event,
  phase,
}: {
  event: EventDetail;
  phase: EventPhase;
}): ReactElement {
  const { t } = useTranslation('events');
  const { icon, accent } = CATEGORY_APPEARANCES[event.category];
  const accentColors = useTheme().accents[accent];
  return (
    <>
      {event.cover ? (
        <MediaImage media={event.cover} style={styles.cover} />
      ) : (
        <View
          style={[
            styles.substitute,
            { backgroundColor: accentColors.container },
          ]}
        >
          <Icon name={icon} size={64} tint={accentColors.content} />
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.badges}>
          {phase !== 'upcoming' && (
            <Badge label={t(`phases.${phase}`)} tone={PHASE_TONES[phase]} />
          )}
          <Badge label={t(`categories.${event.category}`)} icon={icon} />
        </View>
        <AppText variant="display" role="heading">
          {event.title}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.image },
  substitute: {
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.image,
  },
  text: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
