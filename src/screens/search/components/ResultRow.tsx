import { computeDistanceM } from '@okolo/map-core/geo';
import { formatDisplayName, isolateDirection } from '@okolo/map-core/names';
import type { SearchResult } from '@okolo/map-core/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, type IconName } from '../../../components/common';
import { CategoryIcon } from '../../../components/map';
import {
  ContentRow,
  OpeningStatusText,
  useCategoryLabels,
  useOpeningStatusLabel,
} from '../../../components/place';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCoarseLocation } from '../../../hooks/useUserLocation';
import { spacing } from '../../../styles';
import { useResultName } from '../hooks/useResultName';
import { findOtherMatchingName } from '../searchResults';
import { HighlightedName } from './HighlightedName';

/** Beyond this distance a result also states its settlement. */
const LOCAL_DISTANCE_M = 3000;

const KIND_ICONS: Record<SearchResult['kind'], IconName> = {
  place: 'location-outline',
  street: 'trail-sign-outline',
  address: 'location-outline',
  locality: 'business-outline',
  point: 'locate-outline',
};

interface ResultRowProps {
  result: SearchResult;
  /** The text to highlight. */
  query?: string;
  /** Replaces the distance. */
  trailing?: ReactNode;
  onPress(): void;
}

/** "Cafe · 5 Rustaveli Avenue", or "City · Montenegro". */
function useResultCaption(result: SearchResult): string {
  const { t } = useTranslation('search');
  const { getCategoryLabel } = useCategoryLabels();
  const { kind, category, localityKind, address, locality } = result;
  const getParts = (): (string | null | false)[] => {
    if (kind === 'place') {
      const showsLocality =
        address === null || result.distanceM > LOCAL_DISTANCE_M;
      return [
        result.nameLocal !== null && category && getCategoryLabel(category),
        address,
        showsLocality && locality,
      ];
    }
    return [
      t(`kinds.${kind === 'locality' ? (localityKind ?? 'town') : kind}`),
      address,
      locality,
    ];
  };
  return getParts()
    .flatMap(part => (part ? [isolateDirection(part)] : []))
    .join(' · ');
}

export function ResultRow({
  result,
  query = '',
  trailing,
  onPress,
}: ResultRowProps): ReactElement {
  const { formatDistance } = useFormatters();
  const userLocation = useCoarseLocation();
  const name = useResultName()(result);
  const otherName = findOtherMatchingName(result, name, query);
  const caption = useResultCaption(result);
  const distance = formatDistance(
    userLocation ? computeDistanceM(userLocation, result) : result.distanceM,
  );
  const showsDistance = !trailing && result.localityKind !== 'country';
  const { category } = result;
  const placeHours = { ...result, timeZone: result.timeZone ?? 'UTC' };
  const status = useOpeningStatusLabel(placeHours);
  return (
    <ContentRow
      label={[
        formatDisplayName(name),
        caption,
        showsDistance && distance,
        status && status.state + status.detail,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={
        category ? (
          <CategoryIcon category={category} />
        ) : (
          <IconTile
            name={
              result.localityKind === 'country'
                ? 'earth-outline'
                : KIND_ICONS[result.kind]
            }
          />
        )
      }
      trailing={trailing}
      onPress={onPress}
    >
      <View style={styles.content}>
        <View style={styles.text}>
          <HighlightedName
            name={name.primary}
            query={query}
            variant="bodyStrong"
          />
        </View>
        {showsDistance && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            isNumeric
            style={styles.distance}
          >
            {distance}
          </AppText>
        )}
      </View>
      {name.secondary !== null && (
        <HighlightedName
          name={name.secondary}
          query={query}
          variant="caption"
          color="onSurfaceVariant"
        />
      )}
      {otherName !== undefined && (
        <HighlightedName
          name={otherName}
          query={query}
          variant="caption"
          color="onSurfaceVariant"
        />
      )}
      {caption !== '' && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      <OpeningStatusText place={placeHours} />
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  distance: { marginTop: 2 },
  caption: { textAlign: 'left' },
});
