import { DAY_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import {
  awardPoints,
  awardSignInPoints,
} from '../../../src/features/points/ledgerService';
import { redeemPoints } from '../../../src/features/points/redemptionService';
import {
  createSuggestion,
  decideSuggestion,
  listOwnSuggestions,
} from '../../../src/features/suggestions/service';
import { getSampleBusinessId } from '../business';
import { getSampleUserId } from '../people';
import { getTownPoint } from '../sampleTown';
import { createPastContext } from '../social';
import { getSamplePlaceId } from '../town';

const VISIT_DAY_COUNT = 12;

async function seedSuggestions(
  context: AppContext,
  userId: string,
): Promise<void> {
  const pastContext = createPastContext(context, 3 * DAY_MS);
  await createSuggestion(pastContext, userId, {
    kind: 'translation',
    placeId: await getSamplePlaceId(context, 'Old Fortress'),
    language: 'de',
    name: 'Alte Festung',
  });
  const [translation] = (
    await listOwnSuggestions(context, userId, { limit: 1 })
  ).items;
  await decideSuggestion(
    pastContext,
    await getSampleUserId(context, 'tamar'),
    translation.id,
    { status: 'approved' },
  );

  await createSuggestion(context, userId, {
    kind: 'correction',
    placeId: await getSamplePlaceId(context, 'Public Library'),
    details: { phone: '+995 422 00 02 20' },
  });
  await createSuggestion(context, await getSampleUserId(context, 'emma'), {
    kind: 'newPlace',
    location: getTownPoint(-560, -140),
    details: {
      nameLocal: 'ნაყინი ნიავი',
      category: 'ice_cream',
      phone: null,
      website: null,
      hours: null,
    },
  });
}

export async function seedPoints(context: AppContext): Promise<void> {
  const userId = await getSampleUserId(context, 'nino');
  for (let dayCount = VISIT_DAY_COUNT; dayCount > 0; dayCount--) {
    await awardSignInPoints(
      createPastContext(context, dayCount * DAY_MS),
      userId,
    );
  }
  await awardPoints(createPastContext(context, 2.5 * DAY_MS), {
    userId,
    reason: 'invitation',
    deduplicationKey: await getSampleUserId(context, 'emma'),
  });
  await seedSuggestions(context, userId);
  await redeemPoints(
    createPastContext(context, 0.5 * DAY_MS),
    userId,
    await getSampleBusinessId(context, 'Wave Cafe'),
    40,
  );
}
