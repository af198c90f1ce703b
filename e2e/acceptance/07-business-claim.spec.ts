import { expect, test } from '../support/fixtures';
import { findUnownedPlace } from '../support/businesses';
import { createTestUser } from '../support/devServer';

test.use({ hasBaseMap: false });

test('an owner claims a place, and sees the approval and its views', async ({
  app,
  page,
}) => {
  const place = await findUnownedPlace();
  const owner = await app.launchSignedIn();
  await app.openLink(`okolo://p/${place.id}`);
  await app.tapButton('Claim this place');
  await app.getField('Business name').fill('Corner Shop');
  await app
    .getField('How can we tell it’s yours?')
    .fill('Registration number 445 123');
  await app.tapButton('Send claim');
  await expect(app.getButton('Your claim is being reviewed')).toBeVisible();

  const [business] = (await owner.callApi('GET', '/account/businesses')).items;
  const { claim } = await owner.callApi(
    'GET',
    `/businesses/${business.id}/claim`,
  );
  const moderator = await createTestUser({ isStaff: true });
  await moderator.callApi('POST', `/admin/claims/${claim.id}/decision`, {
    status: 'approved',
  });
  await expect(app.getButton('Corner Shop, Official page')).toBeVisible();

  const visitor = await createTestUser({ grantedConsents: ['analytics'] });
  await visitor.callApi('PUT', `/businesses/${business.id}/visit`, {
    action: 'view',
    source: 'map',
  });
  await app.tapButton('Dashboard');
  await expect(
    page.getByRole('radio', { name: 'Page views: 1', exact: true }),
  ).toBeVisible();
});

test('a moderator approves a claim, the place shows the business, and that view is counted', async ({
  app,
  page,
}) => {
  const place = await findUnownedPlace();
  const owner = await createTestUser();
  const evidence = `I hold the lease, says ${owner.account.username}`;
  const { business } = await owner.callApi('POST', '/claims', {
    placeId: place.id,
    business: { name: 'Harbour Shop' },
    evidence,
  });

  await app.launchSignedIn({
    isStaff: true,
    grantedConsents: ['location', 'analytics'],
  });
  await app.openLink('okolo://admin/claims');
  await page
    .getByText(evidence)
    .locator('..')
    .getByRole('button', { name: 'Approve' })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(app.getText('Claim approved')).toBeVisible();

  await app.openLink(`okolo://p/${place.id}`);
  await expect(app.getButton('Harbour Shop, Official page')).toBeVisible();
  await expect
    .poll(
      async () =>
        (await owner.callApi('GET', `/businesses/${business.id}/statistics`))
          .total.viewCount,
    )
    .toBe(1);
});
