import {
  convertToOpeningHours,
  type WeeklyHours,
} from '@okolo/map-core/business';
import { CATEGORY_IDS } from '@okolo/map-core/categories';
import { parseWebUrl } from '@okolo/map-core/pages';
import * as v from 'valibot';
import { i18n } from '../../i18n';

const getRequiredMessage = (): string => i18n.t('validation.required');
const optionalTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform(text => text || null),
);

const nameSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(getRequiredMessage));

export const placeFormSchema = v.object({
  nameLocal: nameSchema,
  category: v.picklist(CATEGORY_IDS, getRequiredMessage),
  phone: optionalTextSchema,
  website: v.pipe(
    optionalTextSchema,
    v.check(
      text => !text || Boolean(parseWebUrl(text)),
      () => i18n.t('points:suggestions.invalidWebsite'),
    ),
  ),
  // Null until the user sets hours.
  hours: v.pipe(
    v.nullable(v.custom<WeeklyHours>(Array.isArray)),
    v.transform(
      weeklyHours => weeklyHours && convertToOpeningHours(weeklyHours),
    ),
  ),
});

export type PlaceFormInput = v.InferInput<typeof placeFormSchema>;
export type PlaceFormOutput = v.InferOutput<typeof placeFormSchema>;

/** The fields of `details` whose value differs from `current`. */
export function selectChangedDetails(
  details: PlaceFormOutput,
  current: Record<keyof PlaceFormOutput, string | null>,
): Partial<PlaceFormOutput> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => value !== current[field as keyof PlaceFormOutput],
    ),
  );
}
