import type { LatLng } from '@okolo/map-core/geo';
import type { StoredMedia } from '../offline/mediaFiles';
import { createPersistedStore, userStorage } from '../storage/persistedStore';
import type { Schema } from './httpClient';
import type { Post, PostPlace } from './posts';

export const MAXIMUM_TEXT_LENGTHS = { post: 3000, pulse: 280 };
export const MAXIMUM_MEDIA_COUNT = 10;
export const MINIMUM_POLL_OPTION_COUNT = 2;
export const MAXIMUM_POLL_OPTION_COUNT = 6;
export const MAXIMUM_POLL_OPTION_LENGTH = 80;

export type DraftCommunity = Pick<
  Schema<'CommunitySummary'>,
  'id' | 'name' | 'joinMode'
>;

export interface PostDraft {
  kind: Post['kind'];
  text: string;
  /** These five are kept, but not sent, while `kind` is `pulse`. */
  files: StoredMedia[];
  pollOptions: string[] | null;
  place: PostPlace | null;
  sharesLocation: boolean;
  community: DraftCommunity | null;
}

export const EMPTY_DRAFT: PostDraft = {
  kind: 'post',
  text: '',
  files: [],
  pollOptions: null,
  place: null,
  sharesLocation: false,
  community: null,
};

export const usePostDraftStore = createPersistedStore<PostDraft>(
  userStorage,
  'postDraft',
  EMPTY_DRAFT,
);

export function hasDraftContent({
  text,
  files,
  pollOptions,
}: PostDraft): boolean {
  return (
    text.trim() !== '' || files.length > 0 || (pollOptions ?? []).some(Boolean)
  );
}

/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function listFilledOptions(pollOptions: string[]): string[] {
  return pollOptions.map(option => option.trim()).filter(Boolean);
}

export type TextProblem = 'empty' | 'textRequired' | 'tooLong' | 'pollQuestion';
export type PollProblem = 'pollOptions' | 'pollRepeat';

export function findTextProblem(
  kind: Post['kind'],
  text: string,
  mediaCount: number,
  hasPoll: boolean,
): TextProblem | null {
  const characterCount = countCharacters(text);
  if (characterCount > 0) {
    return characterCount > MAXIMUM_TEXT_LENGTHS[kind] ? 'tooLong' : null;
  }
  if (kind === 'pulse') {
    return 'textRequired';
  }
  if (hasPoll) {
    return 'pollQuestion';
  }
  return mediaCount === 0 ? 'empty' : null;
}

/** Blank options are ignored. */
export function findPollProblem({
  kind,
  pollOptions,
}: PostDraft): PollProblem | null {
  if (kind === 'pulse' || !pollOptions) {
    return null;
  }
  const options = listFilledOptions(pollOptions).map(option =>
    option.toLowerCase(),
  );
  if (options.length < MINIMUM_POLL_OPTION_COUNT) {
    return 'pollOptions';
  }
  return new Set(options).size < options.length ? 'pollRepeat' : null;
}

/** A tagged post has its place's location, and a members-only post never appears in Nearby. */
export function canShareLocation({
  place,
  community,
}: Pick<PostDraft, 'place' | 'community'>): boolean {
  return !place && community?.joinMode !== 'request';
}

export function needsLocation(draft: PostDraft): boolean {
  return (
    draft.kind === 'pulse' || (draft.sharesLocation && canShareLocation(draft))
  );
}

/** The request without its media. Null when the draft needs a location and `location` is null. */
export function createPostRequest(
  draft: PostDraft,
  location: LatLng | null,
): Schema<'NewPost'> | null {
  const { kind, text, place, pollOptions } = draft;
  if (kind === 'pulse') {
    return location && { kind, text, location };
  }
  if (needsLocation(draft) && !location) {
    return null;
  }
  return {
    kind,
    text,
    placeId: place?.id,
    communityId: draft.community?.id,
    location: needsLocation(draft) ? location : null,
    pollOptions: pollOptions && listFilledOptions(pollOptions),
  };
}
