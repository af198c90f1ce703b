import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../../api/people';
import type { FollowRelation } from '../../../api/peopleLists';
import { AppText, Card, Touchable } from '../../../components/common';
import { PersonAvatar } from '../../../components/social';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import {
  defineStyles,
  MINIMUM_TOUCH_SIZE,
  radius,
  spacing,
} from '../../../styles';

export function PersonCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const figures: [FollowRelation, number][] = [
    ['followers', person.followerCount],
    ['following', person.followingCount],
  ];
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <PersonAvatar person={person} size={72} />
        </View>
        <View style={styles.names}>
          <AppText role="heading" variant="title" color="onInverseSurface">
            {person.displayName}
          </AppText>
          <AppText variant="caption" color="onInverseSurfaceVariant">
            @{person.username}
            {person.isFollower && ` · ${t('person.followsYou')}`}
          </AppText>
        </View>
      </View>
      {person.bio ? (
        <AppText color="onInverseSurface">{person.bio}</AppText>
      ) : null}
      <View style={styles.figures}>
        {figures.map(([relation, count]) => (
          <Touchable
            key={relation}
            label={`${t(`relations.${relation}.title`)}: ${formatNumber(count)}`}
            onPress={() =>
              navigation.push('FollowList', {
                userId: person.id,
                displayName: person.displayName,
                relation,
              })
            }
            style={styles.figure}
          >
            <AppText variant="title" color="onInverseSurface" isNumeric>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="onInverseSurfaceVariant">
              {t(`relations.${relation}.title`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.onInverseSurface,
  },
  names: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.inverseOutline,
  },
  figure: { flex: 1, minHeight: MINIMUM_TOUCH_SIZE, alignItems: 'center' },
}));
