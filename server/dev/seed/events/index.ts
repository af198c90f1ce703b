import { addMilliseconds, DAY_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import {
  inviteUser,
  joinEvent,
} from '../../../src/features/events/attendanceService';
import { createEvent } from '../../../src/features/events/hostService';
import { getSampleBusinessId } from '../business';
import { uploadIllustration } from '../illustrations';
import { getSampleUserId } from '../people';
import { getTownPoint } from '../sampleTown';
import { SAMPLE_EVENTS } from './sampleEvents';

const townDateFormat = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Tbilisi',
});

export async function seedEvents(context: AppContext): Promise<void> {
  for (const sample of SAMPLE_EVENTS) {
    const { businessName, scene, times, guests, invitees = [] } = sample;
    const hostId = await getSampleUserId(context, sample.host);
    const date = townDateFormat.format(
      addMilliseconds(context.clock.now(), sample.dayOffset * DAY_MS),
    );
    const { id } = await createEvent(context, hostId, {
      ...sample,
      localStartsAt: `${date}T${times[0]}`,
      localEndsAt: `${date}T${times[1]}`,
      location: getTownPoint(...sample.offsetM),
      businessId: businessName
        ? await getSampleBusinessId(context, businessName)
        : null,
      coverId: scene ? await uploadIllustration(context, hostId, scene) : null,
    });
    for (const username of guests) {
      await joinEvent(context, await getSampleUserId(context, username), id);
    }
    for (const username of invitees) {
      await inviteUser(
        context,
        hostId,
        id,
        await getSampleUserId(context, username),
      );
    }
  }
}
