export const POINTS_BY_REASON = {
  signIn: 5,
  trip: 10,
  suggestion: 20,
  invitation: 50,
} as const;

export type AwardReason = keyof typeof POINTS_BY_REASON;
export type EntryReason = AwardReason | 'redemption';

/** Ranks follow lifetime points, so spending never lowers one. */
export const RANKS = [
  { code: 'newcomer', minimumPoints: 0 },
  { code: 'explorer', minimumPoints: 500 },
  { code: 'expert', minimumPoints: 2000 },
  { code: 'legend', minimumPoints: 10_000 },
] as const;

export type Rank = (typeof RANKS)[number];

/** A medal is earned with the `targetCount`th ledger entry of its reason. */
export const MEDALS = [
  { code: 'firstTrip', reason: 'trip', targetCount: 1 },
  { code: 'regular', reason: 'signIn', targetCount: 7 },
  { code: 'firstInvitation', reason: 'invitation', targetCount: 1 },
  { code: 'firstSuggestion', reason: 'suggestion', targetCount: 1 },
  { code: 'firstPayment', reason: 'redemption', targetCount: 1 },
  { code: 'traveller', reason: 'trip', targetCount: 25 },
  { code: 'cartographer', reason: 'suggestion', targetCount: 10 },
  { code: 'ambassador', reason: 'invitation', targetCount: 5 },
] as const;

export function getRanks(lifetimePoints: number): {
  rank: Rank;
  nextRank: Rank | null;
} {
  const index = RANKS.findLastIndex(
    rank => lifetimePoints >= rank.minimumPoints,
  );
  return { rank: RANKS[index], nextRank: RANKS[index + 1] ?? null };
}
