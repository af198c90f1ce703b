import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '../../../api/events';
import { useSetGoing } from '../../../api/eventsMutations';
import { Chip, ListRow } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/types';
import { usePlatform } from '../../../platform';
import { isOpenPhase } from '../eventTimes';
import { useEventFormatters } from '../../../hooks/useEventFormatters';
import { useEventPhase } from '../hooks/useEventPhase';
import { DateTile } from './DateTile';

/** Within this many days, the tile's weekday and day identify the date. */
const TILE_RANGE_DAYS = 7;

interface EventRowProps {
  event: EventSummary;
  /** Where the distance is measured from. */
  center?: LatLng;
  /** Replaces opening the event. */
  onPress?(): void;
}

/** A line breaks between two facts, never inside one. */
function joinFacts(facts: (string | false | undefined)[]): string {
  return facts
    .flatMap(fact => (fact ? fact.replace(/ /g, '\u00a0') : []))
    .join(' · ');
}

export function EventRow({
  event,
  center,
  onPress,
}: EventRowProps): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { clock } = usePlatform();
  const { formatDistance, formatNumber } = useFormatters();
  const { formatTime, formatDateTime } = useEventFormatters();
  const setGoing = useSetGoing();
  const phase = useEventPhase(event);
  const { id, title, startsAt, localStartsAt, location, goingCount, isGoing } =
    event;

  const isSoon =
    phase === 'upcoming' &&
    moment(startsAt).diff(clock.now(), 'days') < TILE_RANGE_DAYS;
  const facts = [
    phase !== 'upcoming' && t(`phases.${phase}`),
    phase !== 'inProgress' &&
      (isSoon ? formatTime : formatDateTime)(localStartsAt),
    center && formatDistance(computeDistanceM(center, location)),
    isOpenPhase(phase) &&
      goingCount > 0 &&
      t('goingCount', { count: goingCount, number: formatNumber(goingCount) }),
  ];
  return (
    <ListRow
      title={title}
      subtitle={joinFacts(facts)}
      leading={<DateTile wallClock={localStartsAt} />}
      trailing={
        isOpenPhase(phase) && (
          <Chip
            label={t('going')}
            icon={isGoing ? 'checkmark' : undefined}
            isSelected={isGoing}
            onPress={() => setGoing.mutate({ event, isGoing: !isGoing })}
          />
        )
      }
      onPress={onPress ?? (() => navigation.push('Event', { eventId: id }))}
    />
  );
}
