import { expect, test } from '../support/fixtures';
import { pickDate } from '../support/businesses';
import { createTestUser } from '../support/devServer';
import { openSamplePlace } from '../support/samplePlaces';

test.use({ hasBaseMap: false, timezoneId: 'Pacific/Pago_Pago' });

test('a stay with check-out before check-in is not sent until it is corrected', async ({
  app,
  page,
}) => {
  const guest = await app.launchSignedIn();
  const sentUrls: string[] = [];
  page.on(
    'request',
    request => request.method() === 'POST' && sentUrls.push(request.url()),
  );
  await openSamplePlace(app, 'hotel', 'Magnolia Hotel');
  await app.tapButton('Request a stay');
  const checkOut = await pickDate(app, 'Check-out', 10);
  await pickDate(app, 'Check-in', 12);
  await app.tapButton('Send request');
  await expect(app.getText('Check-out must be after check-in')).toBeVisible();
  expect(sentUrls.filter(url => url.endsWith('/stay-requests'))).toEqual([]);

  const checkIn = await pickDate(app, 'Check-in', 7);
  await expect(app.getText('Check-out must be after check-in')).toBeHidden();
  await app.tapButton('Send request');
  await expect(app.getText('3 nights · 2 guests')).toBeVisible();
  const [request] = (await guest.callApi('GET', '/account/stay-requests'))
    .items;
  expect(request).toMatchObject({ checkIn, checkOut });

  const owner = await createTestUser({ username: 'giorgi' });
  await owner.callApi('POST', `/stay-requests/${request.id}/status`, {
    status: 'accepted',
  });
  await expect(app.getText('Accepted')).toBeVisible();
});
