import type { Category } from '@okolo/map-core/categories';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Suggestion } from '../../../api/suggestions';
import { AppText, Card, ListRow } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import {
  useCategoryLabels,
  useGetDisplayName,
} from '../../../components/place';
import { useLanguage } from '../../../config/settings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';
import { useShowOnMap } from '../../map/useShowOnMap';
import { getLanguageLabel } from '../../place/languages';

const DETAIL_FIELDS = [
  'nameLocal',
  'category',
  'phone',
  'website',
  'hours',
] as const;

interface ChangeLine {
  label: string;
  oldValue?: string | null;
  newValue?: string | null;
}

function useChangeLines({ change, place }: Suggestion): ChangeLine[] {
  const { t } = useTranslation('points');
  const language = useLanguage();
  const { getCategoryLabel } = useCategoryLabels();
  if (change.kind === 'translation') {
    return [
      {
        label: getLanguageLabel(change.language, language),
        oldValue: place?.names[change.language],
        newValue: change.name,
      },
    ];
  }
  const isChanged = (value: unknown): boolean =>
    change.kind === 'newPlace' ? value !== null : value !== undefined;
  return DETAIL_FIELDS.filter(field => isChanged(change.details[field])).map(
    field => {
      const formatValue = (value?: string | null): string | null | undefined =>
        value && field === 'category'
          ? getCategoryLabel(value as Category)
          : value;
      return {
        label: t(`suggestions.fields.${field}`),
        oldValue: formatValue(place?.[field]),
        newValue: formatValue(change.details[field]),
      };
    },
  );
}

/** The place, and each changed field with its current and suggested value. `children` follow them. */
export function SuggestionCard({
  suggestion,
  children,
}: {
  suggestion: Suggestion;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const getDisplayName = useGetDisplayName();
  const { formatRelativeTime } = useFormatters();
  const lines = useChangeLines(suggestion);
  const { change, place, status, createdAt } = suggestion;
  const subject =
    place ??
    (change.kind === 'newPlace' ? { ...change.details, names: {} } : null);
  const title = subject ? getDisplayName(subject).primary : '';

  function openPlace(): void {
    if (place) {
      navigation.push('Place', { placeId: place.id });
    } else if (change.kind === 'newPlace') {
      showOnMap({ kind: 'point', location: change.location, title });
    }
  }

  return (
    <Card variant="outlined" style={styles.card}>
      <ListRow
        title={title}
        subtitle={`${t(`suggestions.kinds.${change.kind}`)} · ${formatRelativeTime(createdAt)}`}
        leading={
          subject && <CategoryIcon category={subject.category} size={40} />
        }
        onPress={openPlace}
      />
      {lines.map(({ label, oldValue, newValue }) => (
        <View key={label}>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          {status === 'pending' && oldValue ? (
            <AppText color="onSurfaceVariant" style={styles.oldValue}>
              {oldValue}
            </AppText>
          ) : null}
          <AppText variant="bodyStrong">
            {newValue ?? t('suggestions.removed')}
          </AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingTop: spacing.xs },
  oldValue: { textDecorationLine: 'line-through' },
});
