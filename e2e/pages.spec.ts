import { createTestUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import {
  createReportedPost,
  getBlocksPath,
  openNewBlock,
  openPageBuilder,
  openPersonPage,
} from './support/pages';
import { createPhoto, pickFiles } from './support/posts';
import { openSearch } from './support/searchDriver';

test.use({ hasBaseMap: false });

test('blocks are added, edited, reordered and deleted', async ({
  app,
  page,
}) => {
  const user = await app.launchSignedIn();
  for (const title of ['First', 'Second']) {
    await user.callApi('POST', getBlocksPath(user), {
      kind: 'text',
      title,
      text: 'Hello',
    });
  }
  const listTitles = async () =>
    (await user.callApi('GET', getBlocksPath(user))).items.map(
      block => block.title,
    );
  await openPageBuilder(app, user.account.username);

  await openNewBlock(app, 'gallery');
  await app.getField('Heading (optional)').fill('Third');
  const photo = await createPhoto(app);
  await app.tapButton('Add: Photos');
  await pickFiles(app, 'Choose from the gallery', photo);
  await app.getButton('Remove photo 1').waitFor();
  await app.tapButton('Save');

  await page.getByTestId('drag-handle').nth(2).hover();
  const { x, y } = await page.getByTestId('drag-handle').first().boundingBox();
  await page.mouse.down();
  // The drag starts after the press delay of the handle.
  await page.waitForTimeout(400);
  await page.mouse.move(x + 20, y + 10, { steps: 15 });
  await page.mouse.up();
  await expect.poll(listTitles).toEqual(['Third', 'First', 'Second']);

  // A tap on a handle must not leave the list in a drag.
  await page.getByTestId('drag-handle').first().tap();
  await app.tapButton('More: Second');
  await app.tapButton('Move up');
  await expect.poll(listTitles).toEqual(['Third', 'Second', 'First']);

  await app.setServerReachable(false);
  await app.tapButton('More: Second');
  await app.tapButton('Move up');
  await app.getText("Can't reach Okolo").waitFor();
  await expect(page.getByRole('button', { name: 'Edit: ' })).toHaveText([
    /Third/,
    /Second/,
    /First/,
  ]);
  await app.setServerReachable(true);

  await app.tapButton('Edit: Second');
  await app.getField('Heading (optional)').fill('Renamed');
  await app.tapButton('Save');
  await app.tapButton('More: First');
  await app.tapButton('Delete');
  await app.getText('Delete “First”?').waitFor();
  await app.tapButton('Delete');
  await expect.poll(listTitles).toEqual(['Third', 'Renamed']);
});

test('an edited name and photo show on the page, whose link can be copied', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const { username } = user.account;
  await openPageBuilder(app, username);
  await app.getText('Name, photo and bio').click();
  const photo = await createPhoto(app);
  await app.tapButton('Add a photo');
  await pickFiles(app, 'Choose from the gallery', photo);
  await app.getButton('Change photo').waitFor();
  await app.getField('Name').fill('Ana Kite');
  await app.getField('Bio').fill('I teach kitesurfing.');
  await app.tapButton('Save');
  await app.getButton('Add a block').waitFor();
  await app.goBack();
  await expect(app.getText('I teach kitesurfing.')).toBeVisible();

  await app.tapButton('Share page');
  await app.tapButton('Copy link');
  expect(await app.listDeviceEvents('clipboard')).toEqual([
    expect.stringContaining(`/@${username}`),
  ]);
});

test('a person is found by search, blocked and unblocked', async ({ app }) => {
  const { account } = await createTestUser();
  await app.launchSignedIn();
  await openSearch(app, `@${account.username}`);
  await app.tapButton(account.username);
  await app.tapButton('More');
  await app.tapButton('Block');
  await app.getText(`Block ${account.username}?`).waitFor();
  await app.tapButton('Block');
  await app.getField(app.translate('search:placeholder')).waitFor();
  await openPersonPage(app, account.username);
  await expect(app.getText('Not available')).toBeVisible();

  await app.openLink('okolo://settings');
  await app.tapButton('Blocked people');
  await app.tapButton('Unblock');
  await app.getText(`Unblock ${account.username}?`).waitFor();
  await app.tapButton('Unblock');
  await expect(app.getText("You haven't blocked anyone")).toBeVisible();
});

test('a notification arrives live, is marked as read and opens its subject', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  await app.openLink('okolo://notifications');
  await app.getText('Nothing new').waitFor();
  const follower = await createTestUser({ displayName: 'Ben Sails' });
  await follower.callApi('PUT', `/users/${user.account.id}/follow`);
  await app.getText('Ben Sails started following you').waitFor();
  await expect
    .poll(() => user.callApi('GET', '/notifications/unread-count'))
    .toEqual({ unreadCount: 0 });
  await app.tapButton('Ben Sails started following you');
  await expect(app.getText('Follows you')).toBeVisible();
});

test('a moderator removes a reported post, and the audit log records it', async ({
  app,
}) => {
  const { author, post } = await createReportedPost('Double your savings', 3);
  await app.launchSignedIn({ isStaff: true });
  await app.openTab('profile');
  await app.tapButton('Moderation');
  await app.tapButton('Reports');
  await app.getText('Double your savings').waitFor();
  await app.tapButton('Remove');
  await app.getField('Note for the audit log (optional)').fill('A scam');
  await app.tapButton('Remove');
  await app.getText('Removed').waitFor();
  await expect(author.callApi('GET', `/posts/${post.id}`)).rejects.toThrow(
    '404',
  );
  await app.goBack();
  await app.tapButton('Audit log');
  await expect(app.getText('A scam')).toBeVisible();
});

test('settings change the currency and end the other sessions', async ({
  app,
}) => {
  const otherDevice = await createTestUser();
  await app.launchSignedIn({ username: otherDevice.account.username });
  await app.openLink('okolo://settings');
  await app.tapButton('Currency');
  await app.page.getByRole('textbox').last().fill('yen');
  await app.getText('Japanese yen').click();
  await expect(app.getButton('Currency, Japanese yen')).toBeVisible();

  await app.tapButton('Signed-in devices');
  await app.tapButton('Sign out on all other devices');
  await app.getText('Sign out on all other devices?').waitFor();
  await app.tapButton('End session');
  await app.getText("You aren't signed in anywhere else.").waitFor();
  await expect(otherDevice.callApi('GET', '/account')).rejects.toThrow('401');
});
