import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Medal } from '../../../api/points';
import {
  AppText,
  Icon,
  showToast,
  Touchable,
  type IconName,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  defineStyles,
  radius,
  spacing,
  useTheme,
  type AccentName,
} from '../../../styles';

const MEDAL_LOOKS: Record<Medal['code'], [IconName, AccentName]> = {
  firstTrip: ['navigate', 'blue'],
  regular: ['sunny', 'amber'],
  firstInvitation: ['people', 'purple'],
  firstSuggestion: ['eye', 'teal'],
  firstPayment: ['cafe', 'coral'],
  traveller: ['earth', 'green'],
  cartographer: ['map', 'pink'],
  ambassador: ['megaphone', 'slate'],
};

function MedalTile({ medal }: { medal: Medal }): ReactElement {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { accents } = useTheme();
  const { formatDate } = useFormatters();
  const { code, count, targetCount, earnedAt } = medal;
  const [icon, accent] = MEDAL_LOOKS[code];
  const title = t(`medals.${code}.title`);
  const progress = t('medalProgress', { count, targetCount });
  const status = earnedAt
    ? t('medalEarned', { date: formatDate(earnedAt) })
    : progress;

  return (
    <Touchable
      label={`${title}, ${status}`}
      onPress={() => showToast(t(`medals.${code}.description`))}
      style={styles.tile}
    >
      <View
        style={[
          styles.disc,
          earnedAt !== null && {
            backgroundColor: accents[accent].solid,
            borderColor: accents[accent].container,
          },
        ]}
      >
        <Icon
          name={icon}
          size={26}
          color={earnedAt ? 'onMedia' : 'outlineStrong'}
        />
      </View>
      <AppText
        variant="captionStrong"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {title}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" isNumeric>
        {earnedAt ? formatDate(earnedAt) : progress}
      </AppText>
    </Touchable>
  );
}

export function MedalRow({ medals }: { medals: Medal[] }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {medals.map(medal => (
        <MedalTile key={medal.code} medal={medal} />
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  tile: { width: 88, alignItems: 'center', gap: 2 },
  disc: {
    width: 66,
    height: 66,
    marginBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 5,
    borderColor: colors.surfaceVariant,
  },
}));
