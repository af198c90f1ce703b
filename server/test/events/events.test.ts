import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { eventsFeature } from '../../src/features/events';
import { insertBusiness } from '../support/businesses';
import {
  createUsers,
  listItems,
  markUserDeleted,
  uploadPhoto,
} from '../support/social';
import { startTestServer, type TestUser } from '../support/testServer';

const server = await startTestServer();

// The clock reads 13:00 in Munich.
const EVENT_INPUT = {
  title: 'Jazz',
  category: 'concert',
  localStartsAt: '2027-01-12T19:00',
  localEndsAt: '2027-01-12T21:00',
  location: { lat: 48.137, lng: 11.575 },
  address: 'Marienplatz',
};
const NEARBY_PATH = '/events?lat=48.137&lng=11.575';
const REMINDERS_PATH = '/account/event-reminders';

let host: TestUser;
let guest: TestUser;

beforeEach(async () => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  await server.context.database.deleteFrom('events').execute();
  [host, guest] = await createUsers(server, 2);
});

function postEvent(fields: object = {}, user = host) {
  return user.api.post('/events').send({ ...EVENT_INPUT, ...fields });
}

async function createEvent(fields: object = {}) {
  const { id } = (await postEvent(fields).expect(200)).body;
  return `/events/${id}`;
}

async function createJoinedEvent(fields: object = {}) {
  const path = await createEvent(fields);
  await guest.api.put(`${path}/attendance`).expect(200);
  return path;
}

function createTimes(date: string, time = '14:00') {
  return { localStartsAt: `${date}T${time}`, localEndsAt: `${date}T23:00` };
}

async function listField(path: string, field = 'title', user = guest) {
  return (await listItems(user, path)).map(item => item[field]);
}

describe('times', () => {
  it('keeps 14:00 in Munich on both sides of the daylight saving change', async () => {
    await createJoinedEvent(createTimes('2027-03-23'));
    await createJoinedEvent(createTimes('2027-03-30'));
    expect(await listField(NEARBY_PATH, 'localStartsAt')).toEqual([
      '2027-03-23T14:00',
      '2027-03-30T14:00',
    ]);
    expect(await listField(REMINDERS_PATH, 'remindsAt')).toEqual([
      '2027-03-23T11:00:00.000Z',
      '2027-03-30T10:00:00.000Z',
    ]);
  });

  it.each([
    [createTimes('2027-03-28', '02:30'), 'event_time_skipped'],
    [createTimes('2027-01-11', '12:30'), 'event_start_passed'],
    [createTimes('2027-02-30'), 'validation_failed'],
    [createTimes('0000-01-01'), 'validation_failed'],
    [{ localStartsAt: '2027-01-12T19:00Z' }, 'validation_failed'],
    [{ localEndsAt: '2027-01-12T19:00' }, 'validation_failed'],
    [{ localEndsAt: '2027-02-12T19:01' }, 'validation_failed'],
  ])('refuses %j with %s', async (fields, code) => {
    expect((await postEvent(fields)).body.code).toBe(code);
  });

  it('returns the entered wall-clock time at any location', async () => {
    const locations = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(locations, async location => {
        expect((await postEvent({ location })).body.localStartsAt).toBe(
          '2027-01-12T19:00',
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe('lists', () => {
  it.each([
    ['date', ['Far', 'Near']],
    ['distance', ['Near', 'Far']],
  ])('pages by %s', async (order, expectedTitles) => {
    await createEvent({ title: 'Near', ...createTimes('2027-01-14') });
    await createEvent({ title: 'Far', location: { lat: 48.2, lng: 11.575 } });
    const path = `${NEARBY_PATH}&order=${order}&limit=1`;
    const { items, nextCursor } = (await guest.api.get(path)).body;
    expect([
      items[0].title,
      ...(await listField(`${path}&cursor=${nextCursor}`)),
    ]).toEqual(expectedTitles);
  });

  it('excludes an event in the corner of the box around the radius', async () => {
    await createEvent({ location: { lat: 48.217, lng: 11.695 } });
    expect(await listField(NEARBY_PATH)).toEqual([]);
  });

  it('searches by the start of a word in any case', async () => {
    await createEvent();
    await createEvent({ title: 'Craft fair' });
    expect(await listField(`${NEARBY_PATH}&query=CRAF`)).toEqual([
      'Craft fair',
    ]);
  });

  it('filters by category', async () => {
    await createEvent();
    await createEvent({ title: 'Crafts', category: 'fair' });
    expect(
      await listField('/events/pins?bbox=11,48,12,49&category=fair'),
    ).toEqual(['Crafts']);
  });

  it("filters by the date in the event's time zone", async () => {
    await createEvent();
    await createEvent({
      title: 'Night walk',
      ...createTimes('2027-01-13', '00:30'),
    });
    expect(
      await listField(
        `${NEARBY_PATH}&firstDate=2027-01-12&lastDate=2027-01-12`,
      ),
    ).toEqual(['Jazz']);
    expect(await listField(`${NEARBY_PATH}&firstDate=2027-01-13`)).toEqual([
      'Night walk',
    ]);
  });

  it('lists an event until its end, and then among past events', async () => {
    await createJoinedEvent();
    server.clock.setTime('2027-01-12T19:59:00Z');
    expect(await listField(NEARBY_PATH)).toEqual(['Jazz']);
    server.clock.advance(60_000);
    expect(await listField(NEARBY_PATH)).toEqual([]);
    expect(await listField('/account/events?list=past')).toEqual(['Jazz']);
  });

  it('hides the event and the reminder from a user whom the host blocks', async () => {
    const path = await createJoinedEvent();
    await host.api.put(`/blocks/${guest.id}`);
    await guest.api.get(path).expect(404);
    expect(await listField(NEARBY_PATH)).toEqual([]);
    expect(await listField(REMINDERS_PATH)).toEqual([]);
  });
});

describe('hosting', () => {
  it('names a hosting business instead of its owner', async () => {
    const businessId = await insertBusiness(server, host);
    const path = await createEvent({ businessId });
    expect((await guest.api.get(path)).body).toMatchObject({
      business: { name: 'Apricot Coffee' },
      creator: null,
      latestAttendees: [],
    });
    expect(
      (await guest.api.get(`/businesses/${businessId}/events`)).body,
    ).toMatchObject({ upcomingCount: 1, items: [{ title: 'Jazz' }] });
  });

  it("refuses another user's business", async () => {
    await postEvent(
      { businessId: await insertBusiness(server, host) },
      guest,
    ).expect(403);
  });

  it('refuses an edit or a cancellation by a guest', async () => {
    const path = await createJoinedEvent();
    await guest.api.put(path).send(EVENT_INPUT).expect(403);
    await guest.api.post(`${path}/cancellation`).expect(403);
  });

  it('moves reminders and notifies guests when the time changes', async () => {
    const path = await createJoinedEvent();
    await host.api
      .put(path)
      .send({ ...EVENT_INPUT, ...createTimes('2027-01-13') })
      .expect(200);
    expect(await listField(REMINDERS_PATH, 'remindsAt')).toEqual([
      '2027-01-13T11:00:00.000Z',
    ]);
    expect(await listField('/notifications', 'kind')).toEqual(['eventChanged']);
  });

  it('shortens a reminder that an earlier start would put in the past', async () => {
    const path = await createJoinedEvent();
    await host.api
      .put(path)
      .send({ ...EVENT_INPUT, ...createTimes('2027-01-11', '14:30') })
      .expect(200);
    expect((await guest.api.get(path)).body.reminderLeadMinutes).toBe(60);
  });

  it('edits the text of an event in progress without notifying guests', async () => {
    const path = await createJoinedEvent();
    server.clock.setTime('2027-01-12T19:00:00Z');
    await host.api
      .put(path)
      .send({ ...EVENT_INPUT, title: 'Blues' })
      .expect(200);
    expect(await listField('/notifications')).toEqual([]);
  });

  it('removes reminders, notifies guests and refuses new ones on cancellation', async () => {
    const path = await createJoinedEvent();
    await host.api.post(`${path}/cancellation`).expect(200);
    expect(await listField(REMINDERS_PATH)).toEqual([]);
    expect(await listField('/notifications', 'kind')).toEqual([
      'eventCancelled',
    ]);
    await guest.api.put(`${path}/attendance`).expect(409);
  });
});

describe('attendance', () => {
  it('counts concurrent requests of one user once', async () => {
    const path = await createEvent();
    await Promise.all([
      guest.api.put(`${path}/attendance`),
      guest.api.put(`${path}/attendance`),
    ]);
    expect((await guest.api.get(path)).body.goingCount).toBe(2);
  });

  it.each([
    ['15:01', 120],
    ['15:00', 60],
    ['13:20', 15],
    ['13:05', null],
  ])(
    'gives an event at %s a lead of %s minutes at 13:00',
    async (time, expectedLeadMinutes) => {
      const path = await createJoinedEvent(createTimes('2027-01-11', time));
      expect((await guest.api.get(path)).body.reminderLeadMinutes).toBe(
        expectedLeadMinutes,
      );
    },
  );

  it('changes the lead of a reminder', async () => {
    const path = await createJoinedEvent();
    await guest.api
      .put(`${path}/reminder`)
      .send({ leadMinutes: 1440 })
      .expect(200);
    expect(await listField(REMINDERS_PATH, 'remindsAt')).toEqual([
      '2027-01-11T18:00:00.000Z',
    ]);
  });

  it('refuses a reminder in the past', async () => {
    const path = await createJoinedEvent(createTimes('2027-01-11'));
    await guest.api
      .put(`${path}/reminder`)
      .send({ leadMinutes: 120 })
      .expect(422);
  });

  it('removes the attendee and the reminder on leaving', async () => {
    const path = await createJoinedEvent();
    await guest.api.delete(`${path}/attendance`).expect(200);
    expect(await listField(`${path}/attendees`, 'id')).toEqual([host.id]);
    expect(await listField(REMINDERS_PATH)).toEqual([]);
  });

  it('names no attendee without a session', async () => {
    const path = await createJoinedEvent();
    expect((await server.api.get(path)).body).toMatchObject({
      goingCount: 2,
      latestAttendees: [],
    });
  });
});

describe('invitations', () => {
  it('lists an invitation with its sender', async () => {
    const path = await createEvent();
    await host.api.put(`${path}/invitations/${guest.id}`).expect(204);
    expect(await listField('/account/events?list=invitations')).toEqual([
      'Jazz',
    ]);
    expect((await guest.api.get(path)).body.inviter.id).toBe(host.id);
  });

  it('does not repeat a declined invitation', async () => {
    const path = await createEvent();
    await host.api.put(`${path}/invitations/${guest.id}`);
    await guest.api.delete(`${path}/attendance`);
    await host.api.put(`${path}/invitations/${guest.id}`);
    expect(await listField('/account/events?list=invitations')).toEqual([]);
    expect(await listField('/notifications', 'kind')).toEqual([
      'eventInvitation',
    ]);
  });

  it('refuses an inviter who is not going', async () => {
    await guest.api
      .put(`${await createEvent()}/invitations/${host.id}`)
      .expect(403);
  });
});

describe('web page', () => {
  it('shows the local time and escapes the title', async () => {
    const path = await createEvent({ title: '<b>Jazz' });
    const { text } = await server.api
      .get(path.replace('events', 'event'))
      .expect(200);
    expect(text).toMatch(/12 January 2027\D+19:00/);
    expect(text).not.toContain('<b>Jazz');
  });

  it('disappears with its cover when the host deletes their account', async () => {
    const photo = await uploadPhoto(host);
    const path = await createEvent({ coverId: photo.id });
    await server.api.get(photo.url).expect(200);
    await markUserDeleted(server, host);
    await server.api.get(photo.url).expect(404);
    await server.api.get(path.replace('events', 'event')).expect(404);
  });
});

describe('user data', () => {
  it('exports events, attendance and invitations', async () => {
    await host.api.put(`${await createEvent()}/invitations/${guest.id}`);
    const records = await Promise.all(
      eventsFeature.userData.map(category =>
        category.exportRecords(server.context, host.id),
      ),
    );
    expect(records).toMatchObject([
      [{ title: 'Jazz' }],
      [{ reminderLeadMinutes: 120 }],
      [{ userId: guest.id }],
    ]);
  });

  it('stops counting a purged guest', async () => {
    const path = await createJoinedEvent();
    await server.context.database
      .deleteFrom('users')
      .where('id', '=', guest.id)
      .execute();
    expect((await host.api.get(path)).body.goingCount).toBe(1);
  });

  it("purges the notifications that quote a host's event", async () => {
    await host.api.post(`${await createJoinedEvent()}/cancellation`);
    await eventsFeature.userData[0].purge(server.context, host.id);
    expect(await listField('/notifications')).toEqual([]);
  });
});
