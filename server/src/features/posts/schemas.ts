import { z } from 'zod';
import { latLngSchema, timestampSchema } from '../../http/commonSchemas';
import { createPageSchema } from '../../http/pagination';
import { businessSummarySchema } from '../businesses/summarySchema';
import { createMediaIdsSchema, mediaSchema } from '../media/schemas';
import { personSummarySchema } from '../people/schemas';
import { categorySchema, namesSchema } from '../places/schemas';

const MAXIMUM_POST_LENGTH = 3000;
const MAXIMUM_PULSE_LENGTH = 280;
const MAXIMUM_COMMENT_LENGTH = 1000;
const MAXIMUM_POLL_OPTION_LENGTH = 80;
const MAXIMUM_MEDIA_COUNT = 10;

/** Counts code points, so that an emoji is one character. */
function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => [...text].length <= maximumLength,
      `must have at most ${maximumLength} characters`,
    )
    .meta({ maxLength: maximumLength });
}

const pollOptionsSchema = z
  .array(createTextSchema(MAXIMUM_POLL_OPTION_LENGTH).min(1))
  .min(2)
  .max(6)
  .refine(
    options =>
      new Set(options.map(option => option.toLowerCase())).size ===
      options.length,
    'must not repeat an option',
  );

const pulseTextSchema = createTextSchema(MAXIMUM_PULSE_LENGTH).min(1);
export const pulseUpdateSchema = z.strictObject({ text: pulseTextSchema });

const postContentShape = {
  text: createTextSchema(MAXIMUM_POST_LENGTH),
  mediaIds: createMediaIdsSchema(MAXIMUM_MEDIA_COUNT),
  placeId: z.uuid().nullable(),
  location: latLngSchema
    .nullable()
    .describe('Snapped to a 250 m grid. Ignored when a place is tagged'),
};

export const newPostSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('post'),
      text: postContentShape.text.default(''),
      mediaIds: postContentShape.mediaIds.default([]),
      placeId: postContentShape.placeId.optional(),
      location: postContentShape.location.optional(),
      pollOptions: pollOptionsSchema.nullish(),
      communityId: z
        .uuid()
        .nullish()
        .describe('A community of which the author is a member'),
    }),
    z.object({
      kind: z.literal('pulse'),
      text: pulseTextSchema,
      location: latLngSchema,
    }),
  ])
  .meta({ id: 'NewPost' });
export type NewPost = z.infer<typeof newPostSchema>;

export const newsSchema = z.object({
  text: postContentShape.text.default(''),
  mediaIds: postContentShape.mediaIds.default([]),
});
export type News = z.infer<typeof newsSchema>;

export const postUpdateSchema = z
  .object(postContentShape)
  .partial()
  .describe('Of a pulse note, only the text can change')
  .meta({ id: 'PostUpdate' });
export type PostUpdate = z.infer<typeof postUpdateSchema>;

export const postSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['post', 'pulse']),
    author: personSummarySchema,
    business: businessSummarySchema
      .nullable()
      .describe('Set for news, which the author published as this business'),
    text: z.string(),
    media: z.array(mediaSchema),
    poll: z
      .object({
        options: z.array(z.string()),
        voteCounts: z.array(z.int()),
        ownOptionIndex: z.int().nullable(),
      })
      .nullable(),
    place: z
      .object({
        id: z.uuid(),
        nameLocal: z.string().nullable(),
        names: namesSchema,
        countryCode: z.string().nullable(),
        category: categorySchema,
      })
      .nullable(),
    community: z
      .object({
        id: z.uuid(),
        name: z.string(),
        isMembersOnly: z.boolean(),
        isAdmin: z.boolean().describe('The caller can delete the post'),
      })
      .nullable(),
    location: latLngSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    isHidden: z
      .boolean()
      .describe(
        'Hidden by reports until moderation. Only the author receives such a post',
      ),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });
export type Post = z.input<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema).meta({
  id: 'PostPage',
});

export const placePhotoSchema = z
  .object({ postId: z.uuid(), author: personSummarySchema, media: mediaSchema })
  .meta({ id: 'PlacePhoto' });
export type PlacePhoto = z.infer<typeof placePhotoSchema>;

export const newCommentSchema = z.object({
  text: createTextSchema(MAXIMUM_COMMENT_LENGTH).min(1),
  parentId: z.uuid().nullish(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z
  .object({
    id: z.uuid(),
    author: personSummarySchema,
    text: z.string(),
    parent: z
      .object({ id: z.uuid(), authorName: z.string(), text: z.string() })
      .nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.input<typeof commentSchema>;
