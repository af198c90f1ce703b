import { addCalendarDays } from '@okolo/map-core/business';
import { DAY_MS, HOUR_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import { setConsent } from '../../../src/features/accounts/service';
import { getLocalDate } from '../../../src/features/businesses/calendar';
import { addCatalogItem } from '../../../src/features/businesses/catalogService';
import {
  followBusiness,
  publishNews,
} from '../../../src/features/businesses/followerService';
import { createBusiness } from '../../../src/features/businesses/service';
import { decideClaim, submitClaim } from '../../../src/features/claims/service';
import { addPageBlock } from '../../../src/features/pages/builderService';
import {
  closeStayRequest,
  requestStay,
} from '../../../src/features/stays/service';
import { uploadIllustration, type SceneName } from '../illustrations';
import { getSampleUserId } from '../people';
import { createPastContext } from '../social';
import { getSamplePlaceId } from '../town';
import { SAMPLE_BUSINESSES, type SampleBusiness } from './sampleBusinesses';

const TOWN_TIME_ZONE = 'Asia/Tbilisi';
/** Two months, so that the 30-day chart has a period to compare with. */
const STATISTICS_DAY_COUNT = 60;
const SOURCE_SHARES = [
  ['map', 0.54],
  ['search', 0.27],
  ['feed', 0.12],
  ['link', 0.07],
] as const;
/** From Sunday. */
const WEEKDAY_FACTORS = [1.25, 0.7, 0.9, 0.8, 1.05, 1.25, 1.5];

export async function getSampleBusinessId(
  context: AppContext,
  name: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('businesses')
    .select('id')
    .where('name', '=', name)
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  return id;
}

function getDateFromToday(context: AppContext, dayOffset: number): string {
  return addCalendarDays(
    getLocalDate(context.clock.now(), TOWN_TIME_ZONE),
    dayOffset,
  );
}

async function seedStatistics(
  context: AppContext,
  businessId: string,
  dailyViewCount: number,
): Promise<void> {
  const rows = Array.from({ length: STATISTICS_DAY_COUNT }, (_, age) => {
    const day = getDateFromToday(context, -age);
    const factor =
      WEEKDAY_FACTORS[new Date(day).getUTCDay()] *
      0.985 ** age *
      (1 + Math.sin(age * 2.3) / 10);
    return SOURCE_SHARES.map(([source, share]) => {
      const viewCount = Math.round(dailyViewCount * factor * share);
      return {
        businessId,
        day,
        source,
        viewCount,
        tapCount: Math.round(viewCount * 0.3),
      };
    });
  });
  await context.database
    .insertInto('businessStatistics')
    .values(rows.flat())
    .execute();
}

async function seedSampleBusiness(
  context: AppContext,
  sample: SampleBusiness,
): Promise<void> {
  const ownerId = await getSampleUserId(context, 'giorgi');
  const uploadScenes = (
    scenes: (SceneName | undefined)[],
    variant: number,
  ): Promise<string[]> =>
    Promise.all(
      scenes.flatMap(scene =>
        scene ? [uploadIllustration(context, ownerId, scene, variant)] : [],
      ),
    );

  const pastContext = createPastContext(context, STATISTICS_DAY_COUNT * DAY_MS);
  const { id } = await createBusiness(pastContext, ownerId, {
    ...sample.fields,
    mediaIds: await uploadScenes(sample.scenes, 1),
  });
  const claim = await submitClaim(pastContext, ownerId, {
    placeId: await getSamplePlaceId(context, sample.fields.name),
    business: { id },
    evidence: 'I am the owner. The phone number on the map reaches me.',
    mediaIds: [],
  });
  await decideClaim(
    pastContext,
    await getSampleUserId(context, 'tamar'),
    claim.id,
    { status: 'approved', reason: '' },
  );

  for (const [section, title, description, amount, scene] of sample.items) {
    await addCatalogItem(context, ownerId, id, {
      kind: sample.itemKind,
      section,
      title,
      description,
      price: { amount, currency: 'GEL' },
      mediaIds: await uploadScenes([scene], 0),
    });
  }
  await addPageBlock(
    context,
    ownerId,
    { ownerKind: 'business', ownerId: id },
    { kind: 'text', ...sample.story },
  );
  for (const username of sample.followers) {
    await followBusiness(context, await getSampleUserId(context, username), id);
  }
  await publishNews(createPastContext(context, 5 * HOUR_MS), ownerId, id, {
    text: sample.news.text,
    mediaIds: await uploadScenes([sample.news.scene], 2),
  });
  await seedStatistics(context, id, sample.dailyViewCount);
}

async function seedStayRequests(context: AppContext): Promise<void> {
  const hotelId = await getSampleBusinessId(context, 'Magnolia Hotel');
  const requests = [
    {
      username: 'emma',
      ageMs: 2 * DAY_MS,
      dayOffset: 3,
      guestCount: 1,
      note: 'I arrive on the evening train.',
      isAccepted: true,
    },
    {
      username: 'oleg',
      ageMs: 9 * HOUR_MS,
      dayOffset: 20,
      guestCount: 4,
      note: 'Едем с двумя детьми. Есть парковка?',
    },
    {
      username: 'emma',
      ageMs: HOUR_MS,
      dayOffset: 34,
      guestCount: 2,
      note: 'A sea view, if you have one.',
    },
  ];
  for (const {
    username,
    ageMs,
    dayOffset,
    guestCount,
    note,
    isAccepted,
  } of requests) {
    const pastContext = createPastContext(context, ageMs);
    const request = await requestStay(
      pastContext,
      await getSampleUserId(context, username),
      hotelId,
      {
        checkIn: getDateFromToday(context, dayOffset),
        checkOut: getDateFromToday(context, dayOffset + guestCount + 1),
        guestCount,
        note,
      },
    );
    if (isAccepted) {
      await closeStayRequest(
        pastContext,
        await getSampleUserId(context, 'giorgi'),
        request.id,
        'accepted',
      );
    }
  }
}

async function seedPendingClaim(context: AppContext): Promise<void> {
  const claimantId = await getSampleUserId(context, 'keti');
  await submitClaim(createPastContext(context, 3 * HOUR_MS), claimantId, {
    placeId: await getSamplePlaceId(context, "Grandma's Bakery"),
    business: { name: "Grandma's Bakery" },
    evidence:
      'My grandmother opened the bakery in 1974 and I run it now. Registration number 445 000 123. The photo shows our shopfront.',
    mediaIds: [await uploadIllustration(context, claimantId, 'market', 1)],
  });
}

export async function seedBusiness(context: AppContext): Promise<void> {
  await setConsent(
    context,
    await getSampleUserId(context, 'emma'),
    'marketing',
    true,
  );
  for (const sample of SAMPLE_BUSINESSES) {
    await seedSampleBusiness(context, sample);
  }
  await seedStayRequests(context);
  await seedPendingClaim(context);
}
