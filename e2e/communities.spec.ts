import { createTestUser, getLatestCode } from './support/devServer';
import { expect, test } from './support/fixtures';

test.use({ hasBaseMap: false });

test('an invite link survives sign-up, and approval opens the shared feed', async ({
  app,
  secondApp: adminApp,
}) => {
  const admin = await adminApp.launchSignedIn();
  const { id, inviteUrl } = await admin.callApi('POST', '/communities', {
    name: 'Night Swimmers',
    kind: 'club',
    joinMode: 'request',
  });
  await admin.callApi('POST', '/posts', {
    kind: 'post',
    text: 'Meet at the pier',
    communityId: id,
  });
  await adminApp.openLink(`okolo://community/${id}`);
  const username = `swimmer-${id.slice(0, 8)}`;
  const address = `${username}@example.com`;

  await app.launch();
  await app.getField('E-mail address').fill(address);
  await app.openLink(inviteUrl);
  await app.tapButton('Get a code');
  await app.getField('Sign-in code').waitFor();
  await app.getField('Sign-in code').fill(await getLatestCode(address));
  await app.getField('Username').fill(username);
  await expect(app.getText(/Your page: /)).toBeVisible();
  await app.tapButton('Open the map');

  await app.tapButton('Ask to join');
  await expect(app.getText('Request sent')).toBeVisible();
  await expect(app.getText('Meet at the pier')).toBeHidden();

  await adminApp.tapButton('1 request to join');
  await expect(adminApp.getText(/by invite link/)).toBeVisible();
  await adminApp.tapButton('Approve');
  await expect(adminApp.getText('No requests waiting')).toBeVisible();

  await expect(app.getText('Meet at the pier')).toBeVisible();
  await app.tapButton('Write a post');
  await expect(app.getText('Only members can see this post')).toBeVisible();
  await app.page.getByRole('textbox').last().fill('See you there');
  await app.tapButton(app.translate('feed:composer.publish'));
  await expect(app.getButton('See you there')).toBeVisible();
  const { items } = await admin.callApi('GET', `/communities/${id}/posts`);
  expect(items[0]).toMatchObject({
    text: 'See you there',
    community: { isMembersOnly: true },
  });
});

test('a founder revokes the invite link, and hands over before leaving', async ({
  app,
}) => {
  const founder = await app.launchSignedIn();
  await app.openTab('explore');
  await app.tapButton('Groups');
  await app.tapButton('New community');
  await app.getField('Name').fill('Chess in the Park');
  await app.tapButton('Create');
  await expect(app.getText('No posts yet')).toBeVisible();
  const {
    items: [{ id }],
  } = await founder.callApi('GET', '/account/communities');
  const { inviteUrl } = await founder.callApi('GET', `/communities/${id}`);
  const member = await createTestUser({ displayName: 'Vera Menchik' });
  await member.callApi('PUT', `/communities/${id}/membership`, {});

  await app.tapButton('Community menu');
  await app.tapButton('Revoke invite link');
  await app.tapButton('Revoke');
  await expect(app.getText('2 members')).toBeVisible();
  await app.tapButton('Community menu');
  await app.tapButton('Leave community');
  await app.tapButton('Vera Menchik');
  await app.tapButton('Hand over and leave');

  await expect(app.getButton('Join')).toBeVisible();
  expect(await member.callApi('GET', `/communities/${id}`)).toMatchObject({
    membership: 'admin',
    memberCount: 1,
  });
  await app.openLink(inviteUrl);
  await expect(app.getText('This link no longer works')).toBeVisible();
});
