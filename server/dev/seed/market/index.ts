import type { LatLng } from '@okolo/map-core/geo';
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import { getVisibleBusiness } from '../../../src/features/businesses/accessService';
import { saveExchangeRates } from '../../../src/features/exchangeRates/service';
import { resumeInputSchema } from '../../../src/features/jobs/resumeSchemas';
import { saveResume } from '../../../src/features/jobs/resumeService';
import { vacancyInputSchema } from '../../../src/features/jobs/vacancySchemas';
import { createVacancy } from '../../../src/features/jobs/vacancyService';
import { listingInputSchema } from '../../../src/features/listings/schemas';
import {
  createListing,
  setListingStatus,
} from '../../../src/features/listings/service';
import { openSubjectConversation } from '../../../src/features/messages/conversationService';
import { sendMessage } from '../../../src/features/messages/messageService';
import type { SubjectReference } from '../../../src/features/messages/schemas';
import { reverseGeocode } from '../../../src/features/search/service';
import { getSampleBusinessId } from '../business';
import { uploadIllustration } from '../illustrations';
import { getSampleUserId } from '../people';
import { getTownPoint } from '../sampleTown';
import { createPastContext } from '../social';
import {
  SAMPLE_HOMES,
  SAMPLE_ITEMS,
  SAMPLE_RESUMES,
  SAMPLE_VACANCIES,
} from './samples';

/** Invented values. */
const SAMPLE_RATES = {
  USD: 1.1,
  GEL: 3,
  GBP: 0.85,
  RUB: 100,
  AMD: 420,
  TRY: 50,
};
const PUBLISHING_INTERVAL_MS = 7 * HOUR_MS;

/** The first message about a listing or vacancy, by its title. */
const SAMPLE_INQUIRIES: Partial<
  Record<string, { sender: string; text: string }>
> = {
  'Reading armchair': {
    sender: 'mariam',
    text: 'Could you hold it until Saturday?',
  },
  Barista: {
    sender: 'emma',
    text: 'Hello! I made coffee for three years and can start on Monday.',
  },
};

async function findAddress(
  context: AppContext,
  location: LatLng,
): Promise<string> {
  const { address, displayName } = await reverseGeocode(
    context,
    location,
    'en',
  );
  return address ?? displayName.primary;
}

async function sendInquiry(
  context: AppContext,
  subject: SubjectReference,
  title: string,
): Promise<void> {
  const inquiry = SAMPLE_INQUIRIES[title];
  if (inquiry) {
    const senderId = await getSampleUserId(context, inquiry.sender);
    const { id } = await openSubjectConversation(context, senderId, subject);
    await sendMessage(context, senderId, id, {
      clientId: randomUUID(),
      text: inquiry.text,
      mediaIds: [],
    });
  }
}

async function seedListings(
  appContext: AppContext,
  kind: 'home' | 'item',
  samples: typeof SAMPLE_HOMES,
): Promise<void> {
  for (const [
    index,
    { seller, price, offsetM, photos, status, ...fields },
  ] of samples.entries()) {
    const context = createPastContext(
      appContext,
      (index + 1) * PUBLISHING_INTERVAL_MS,
    );
    const sellerId = await getSampleUserId(context, seller);
    const location = getTownPoint(...offsetM);
    const input = listingInputSchema.parse({
      ...fields,
      kind,
      location,
      price: { amount: price[0], currency: price[1] },
      address: await findAddress(context, location),
      mediaIds: await Promise.all(
        photos.map(scene =>
          uploadIllustration(context, sellerId, scene, index),
        ),
      ),
    });
    const { id } = await createListing(context, sellerId, input);
    await sendInquiry(context, { kind: 'listing', id }, fields.title);
    if (status) {
      await setListingStatus(context, sellerId, id, status);
    }
  }
}

async function seedVacancies(appContext: AppContext): Promise<void> {
  for (const [
    index,
    { businessName, offsetM, ...fields },
  ] of SAMPLE_VACANCIES.entries()) {
    const context = createPastContext(
      appContext,
      (index + 1) * PUBLISHING_INTERVAL_MS,
    );
    const business = await getVisibleBusiness(
      context,
      null,
      await getSampleBusinessId(context, businessName),
    );
    const location = offsetM ? getTownPoint(...offsetM) : business.location!;
    const input = vacancyInputSchema.parse({
      ...fields,
      location,
      address: await findAddress(context, location),
    });
    const { id } = await createVacancy(
      context,
      business.ownerId,
      business.id,
      input,
    );
    await sendInquiry(context, { kind: 'vacancy', id }, fields.title);
  }
}

export async function seedMarket(context: AppContext): Promise<void> {
  await saveExchangeRates(context, { base: 'EUR', rates: SAMPLE_RATES });
  await seedListings(context, 'home', SAMPLE_HOMES);
  await seedListings(context, 'item', SAMPLE_ITEMS);
  await seedVacancies(context);
  for (const [username, fields] of Object.entries(SAMPLE_RESUMES)) {
    await saveResume(
      context,
      await getSampleUserId(context, username),
      resumeInputSchema.parse({ ...fields, isPublished: true }),
    );
  }
}
