import {
  computeDistanceM,
  createBboxAround,
  type Bbox,
} from '@okolo/map-core/geo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePulses } from '../../api/feeds';
import { listPagedItems } from '../../api/paging';
import type { Post } from '../../api/posts';
import { AppText, Chip } from '../../components/common';
import type { MapPin, MapViewport } from '../../components/map';
import { PersonRow } from '../../components/social';
import { usePostDistance } from '../../components/social/usePostDistance';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/types';
import { PreviewCard } from '../map/components/PreviewCard';
import { SheetList } from '../map/components/SheetList';
import { SheetTitle } from '../map/components/SheetTitle';
import { defineMapLayer, type LayerContent } from '../map/layers/types';
import { setSelection, useMapStore } from '../map/mapStore';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;
const MINIMUM_SEARCH_RADIUS_M = 1000;

interface PulsePin extends MapPin {
  post: Post;
}

/** A note's pin is up to 177 m from its author, so a street-level view alone would miss notes written in it. */
function getSearchBbox({ bbox, center }: MapViewport): Bbox {
  const [west, south] = bbox;
  const viewRadiusM = computeDistanceM(center, { lat: south, lng: west });
  return viewRadiusM < MINIMUM_SEARCH_RADIUS_M
    ? createBboxAround(center, MINIMUM_SEARCH_RADIUS_M)
    : bbox;
}

function createPulsePins(post: Post): PulsePin[] {
  const { id, location, author, createdAt } = post;
  const priority = Date.parse(createdAt);
  return location
    ? [
        {
          id,
          location,
          icon: 'ionicons/chatbubble-ellipses',
          color: 'coral',
          title: author.displayName,
          priority,
          post,
        },
      ]
    : [];
}

function usePulseContent(viewport: MapViewport): LayerContent<PulsePin> {
  const { data, isError, refetch } = usePulses(getSearchBbox(viewport));
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const pins = useMemo(
    () =>
      listPagedItems(data)
        .filter(({ expiresAt }) => expiresAt && Date.parse(expiresAt) > now)
        .flatMap(createPulsePins),
    [data, now],
  );
  return { pins, retry: isError ? refetch : null };
}

function PulsePreviewCard({
  pin: { post, location },
}: {
  pin: PulsePin;
}): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation('feed');
  const { formatRelativeTime } = useFormatters();
  return (
    <PreviewCard
      name={{ primary: t('composer.kinds.pulse'), secondary: null }}
      location={location}
      onOpen={() => navigation.navigate('Post', { postId: post.id })}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {[
          post.author.displayName,
          usePostDistance(post),
          formatRelativeTime(post.createdAt),
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <AppText numberOfLines={3}>{post.text}</AppText>
    </PreviewCard>
  );
}

function PulseHeader(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useAppNavigation();
  return (
    <SheetTitle title={t('pulse.name')}>
      <Chip
        label={t('pulse.write')}
        icon="create-outline"
        onPress={() => navigation.navigate('Composer', { kind: 'pulse' })}
      />
    </SheetTitle>
  );
}

function PulseList(): ReactElement {
  const { t } = useTranslation('feed');
  const viewport = useMapStore(state => state.listViewport);
  const query = usePulses(viewport && getSearchBbox(viewport));

  function showPulse(post: Post): void {
    const [pin] = createPulsePins(post);
    setSelection({ kind: 'pin', pin, siblings: [pin] });
  }

  return (
    <SheetList
      query={query}
      getKey={post => post.id}
      renderItem={post => (
        <PersonRow
          person={post.author}
          subtitle={post.text}
          onPress={() => showPulse(post)}
        />
      )}
      emptyState={{
        icon: 'pulse',
        title: t('empty.nearby.title'),
        message: t('pulse.emptyArea'),
      }}
    />
  );
}

export const pulseLayer = defineMapLayer<PulsePin>({
  id: 'pulse',
  icon: 'pulse-outline',
  selectedIcon: 'pulse',
  useContent: usePulseContent,
  PreviewCard: PulsePreviewCard,
  browser: { Header: PulseHeader, List: PulseList },
});
