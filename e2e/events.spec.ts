import { createTestUser } from './support/devServer';
import { listReminderTimes } from './support/events';
import { expect, test } from './support/fixtures';

// Munich changes to summer time on 27 March 2039, and Los Angeles two weeks earlier.
function createMunichInput(date: string) {
  return {
    title: 'Spring market',
    category: 'fair',
    address: 'Marienplatz',
    location: { lat: 48.137, lng: 11.575 },
    localStartsAt: `${date}T14:00`,
    localEndsAt: `${date}T16:00`,
  };
}

test.use({ hasBaseMap: false, timezoneId: 'America/Los_Angeles' });

test('a reminder is restored on a new phone, follows the host and ends on sign-out', async ({
  app,
}) => {
  const [host, guest] = await Promise.all([createTestUser(), createTestUser()]);
  const { id } = await host.callApi(
    'POST',
    '/events',
    createMunichInput('2039-03-23'),
  );
  const laterEvent = await host.callApi(
    'POST',
    '/events',
    createMunichInput('2039-07-01'),
  );
  await guest.callApi('PUT', `/events/${id}/attendance`);

  await app.launchSignedIn({ username: guest.account.username });
  await app.openLink(`okolo://event/${id}`);
  await expect(app.getText(/^(14:00|2:00 PM) – .+\(UTC\+1\)$/)).toBeVisible();
  await expect
    .poll(() => listReminderTimes(app))
    .toEqual(['2039-03-23T11:00:00.000Z']);

  await host.callApi('PUT', `/events/${id}`, createMunichInput('2039-03-30'));
  await expect(app.getText(/^(14:00|2:00 PM) – .+\(UTC\+2\)$/)).toBeVisible();
  await expect
    .poll(() => listReminderTimes(app))
    .toEqual(['2039-03-30T10:00:00.000Z']);

  await guest.callApi('PUT', `/events/${laterEvent.id}/attendance`);
  await host.callApi('POST', `/events/${id}/cancellation`);
  await expect
    .poll(() => listReminderTimes(app))
    .toEqual(['2039-07-01T10:00:00.000Z']);

  await app.goBack();
  await app.openTab('profile');
  await app.tapButton('Sign out');
  await app.getText('Sign out?').waitFor();
  await app.tapButton('Sign out');
  await expect.poll(() => listReminderTimes(app)).toEqual([]);
});

test('a person creates an event, invites a friend and cancels it', async ({
  app,
  page,
}) => {
  const friend = await createTestUser();
  await app.launchSignedIn({ device: { location: { lat: 52.52, lng: 13.4 } } });
  await app.openLink('okolo://events');
  await app.tapButton('Create an event');
  await app.getField('Title').fill('Picnic');
  await app.tapButton(app.translate('market:location.label'));
  await app.tapButton('My location');
  await app.tapButton('Starts');
  await page.getByLabel('Date picker').fill('2039-07-01T12:00');
  await app.tapButton('Done');
  await app.getField('Venue or address').fill('Park gate');
  await app.tapButton('Publish');
  await expect
    .poll(() => listReminderTimes(app))
    .toEqual(['2039-07-01T08:00:00.000Z']);

  await app.tapButton('Invite');
  await page.getByPlaceholder('Name or username').fill(friend.account.username);
  await app.getText(`@${friend.account.username}`).waitFor();
  await page
    .getByRole('button', { name: 'Invite', exact: true })
    .first()
    .click();
  await expect
    .poll(
      async () =>
        (await friend.callApi('GET', '/account/events?list=invitations')).items,
    )
    .toMatchObject([{ title: 'Picnic', localEndsAt: '2039-07-01T14:00' }]);

  await app.goBack();
  await app.tapButton('More');
  await app.tapButton('Cancel event');
  await app.getText('Cancel this event?').waitFor();
  await app.tapButton('Cancel event');
  await expect(app.getText('Cancelled')).toBeVisible();
  await expect.poll(() => listReminderTimes(app)).toEqual([]);
});
