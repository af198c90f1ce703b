import { z } from 'zod';

export const MAXIMUM_UPLOAD_SIZE_BYTES = 100_000_000;

/** What a file can be attached to. Each kind has an entry in `ownerRules.ts`. */
export type MediaOwnerKind =
  | 'community'
  | 'avatar'
  | 'course'
  | 'lesson'
  | 'event'
  | 'pageBlock'
  | 'post'
  | 'message'
  | 'business'
  | 'catalogItem'
  | 'claim'
  | 'listing';

export interface MediaOwner {
  kind: MediaOwnerKind;
  id: string;
}

export interface MediaViewer {
  userId: string | null;
  isStaff: boolean;
}

export const mediaSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['image', 'video']),
    url: z.string().describe("Relative to the server's address"),
    thumbnailUrl: z.string().nullable().describe('Null for a video'),
    width: z.int(),
    height: z.int(),
    durationS: z.number().nullable(),
    dominantColor: z.string().nullable(),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

export type MediaProperties = Pick<
  Media,
  'kind' | 'width' | 'height' | 'durationS' | 'dominantColor'
>;

/** A request field that lists uploads in display order. */
export function createMediaIdsSchema(
  maximumCount: number,
): z.ZodType<string[], string[]> {
  return z
    .array(z.uuid().toLowerCase())
    .max(maximumCount)
    .refine(ids => new Set(ids).size === ids.length, 'must not repeat an id');
}
