import { EVENT_CATEGORIES, EVENT_LIMITS } from '@okolo/map-core/events';
import type { LatLng } from '@okolo/map-core/geo';
import moment from 'moment';
import * as v from 'valibot';
import type { EventDetail } from '../../api/events';
import type { Media } from '../../api/media';
import { i18n } from '../../i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../utils/textSchemas';
import { getMinutesBetween } from './eventTimes';

const MAXIMUM_DURATION_MINUTES = EVENT_LIMITS.durationDays * 24 * 60;

export const eventFormSchema = v.pipe(
  v.object({
    title: createRequiredTextSchema(EVENT_LIMITS.titleLength),
    description: createTextSchema(EVENT_LIMITS.descriptionLength),
    category: v.picklist(EVENT_CATEGORIES),
    localStartsAt: v.string(),
    localEndsAt: v.string(),
    location: v.pipe(
      v.custom<LatLng | null>(() => true),
      v.guard(
        (location): location is LatLng => location !== null,
        () => i18n.t('events:editor.locationRequired'),
      ),
    ),
    address: createRequiredTextSchema(EVENT_LIMITS.addressLength),
    media: v.custom<Media[]>(Array.isArray),
    businessId: v.nullable(v.string()),
  }),
  v.forward(
    v.partialCheck(
      [['localStartsAt'], ['localEndsAt']],
      ({ localStartsAt, localEndsAt }) =>
        localEndsAt > localStartsAt &&
        getMinutesBetween(localStartsAt, localEndsAt) <=
          MAXIMUM_DURATION_MINUTES,
      () =>
        i18n.t('events:editor.invalidEnd', {
          dayCount: EVENT_LIMITS.durationDays,
        }),
    ),
    ['localEndsAt'],
  ),
);

export type EventFormOutput = v.InferOutput<typeof eventFormSchema>;
export type EventFormValues = v.InferInput<typeof eventFormSchema>;

/** Tomorrow evening. */
export function createEmptyValues(
  nowMs: number,
  businessId: string | null,
): EventFormValues {
  const date = moment(nowMs).add(1, 'day').format(moment.HTML5_FMT.DATE);
  return {
    title: '',
    description: '',
    category: 'meetup',
    localStartsAt: `${date}T18:00`,
    localEndsAt: `${date}T20:00`,
    location: null,
    address: '',
    media: [],
    businessId,
  };
}

export function createEventValues(event: EventDetail): EventFormValues {
  const {
    title,
    description,
    category,
    localStartsAt,
    localEndsAt,
    location,
    address,
    cover,
    business,
  } = event;
  return {
    title,
    description,
    category,
    localStartsAt,
    localEndsAt,
    location,
    address,
    media: cover ? [cover] : [],
    businessId: business?.id ?? null,
  };
}
