import { createTestUser } from './support/devServer';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createPhoto,
  getFeedChip,
  openComposer,
  pickFiles,
  SAMPLE_CLIP_PATH,
} from './support/posts';

test.use({ hasBaseMap: false });

async function listOwnPosts(user) {
  return (await user.callApi('GET', `/users/${user.account.id}/posts`)).items;
}

async function createFollowedAuthor(reader) {
  const author = await createTestUser({ displayName: 'Ben Ortiz' });
  await reader.callApi('PUT', `/users/${author.account.id}/follow`);
  return author;
}

async function openFollowing(app) {
  await app.openTab('feed');
  await getFeedChip(app, 'Following').click();
}

test('a draft survives a restart, and an upload cut off by another creates one post', async ({
  app,
  page,
}) => {
  const user = await app.launchSignedIn();
  await openComposer(app, 'From the pier');
  await pickFiles(app, 'Gallery', await createPhoto(app));
  await expect(app.getButton('Remove photo 1')).toBeVisible();
  await pickFiles(app, 'Gallery', SAMPLE_CLIP_PATH);
  await expect(app.getButton('Remove video 2')).toBeVisible();

  await app.restart();
  await app.openTab('feed');
  await app.tapButton('New post');
  await expect(app.getField('Text')).toHaveValue('From the pier');

  await page.route(`${API_URL}/media`, () => {});
  const upload = page.waitForRequest(`${API_URL}/media`);
  await app.tapButton('Publish');
  await upload;
  await expect(app.getText('Sending…')).toBeVisible();
  await page.goto(`${API_URL}/health`);
  await page.unrouteAll();
  await page.goto('/phone.html');

  await app.openTab('feed');
  await app.tapButton('Open video 2 of 2');
  await app.tapButton('Play video');
  await expect
    .poll(() =>
      page.locator('video[controls]').evaluate(video => video.currentTime),
    )
    .toBeGreaterThan(0.2);
  expect(await listOwnPosts(user)).toMatchObject([
    { text: 'From the pier', media: [{ kind: 'image' }, { kind: 'video' }] },
  ]);
});

test('a poll written offline waits, and is sent once although its response is lost', async ({
  app,
  page,
}) => {
  const user = await app.launchSignedIn();
  await app.setAirplaneMode(true);
  await openComposer(app, 'Tea or coffee?');
  await app.tapButton('Poll');
  await app.getField('Option 1').fill('Tea');
  await app.tapButton('Publish');
  await expect(app.getText('Fill in at least two options')).toBeVisible();
  await app.getField('Option 2').fill('Coffee');
  await app.tapButton('Publish');
  await expect(app.getText('Will be sent when you are online')).toBeVisible();

  await page.route(
    `${API_URL}/posts`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await app.setAirplaneMode(false);
  await app.getButton('Vote: Coffee').click({ timeout: 20_000 });

  await expect(app.getButton('Coffee, 100%, your vote')).toBeVisible();
  expect(await listOwnPosts(user)).toHaveLength(1);
});

test('a refused upload keeps the post for editing', async ({ app }) => {
  const user = await app.launchSignedIn();
  await openComposer(app, 'Broken clip');
  await pickFiles(app, 'Gallery', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });
  await app.getButton('Remove video 1').waitFor();
  await app.tapButton('Publish');
  await expect(app.getText("This file isn't a photo or video")).toBeVisible();

  await app.tapButton('Edit');
  await app.tapButton('Remove video 1');
  await app.tapButton('Publish');
  await expect
    .poll(() => listOwnPosts(user))
    .toMatchObject([{ text: 'Broken clip', media: [] }]);
});

test('an author edits a post, is notified live of a comment, replies and deletes', async ({
  app,
}) => {
  const user = await app.launchSignedIn();
  const post = await user.callApi('POST', '/posts', {
    kind: 'post',
    text: 'Frist',
  });
  await openFollowing(app);
  await app.tapButton('More');
  await app.tapButton('Edit');
  await app.getField('Text').fill('First');
  await app.tapButton('Add');
  await pickFiles(app, 'Choose from the gallery', await createPhoto(app));
  await app.getButton('Remove photo 1').waitFor();
  await app.tapButton('Save');
  await expect(app.getButton('Open photo 1 of 1')).toBeVisible();

  const reader = await createTestUser({ displayName: 'Ben Ortiz' });
  await reader.callApi('POST', `/posts/${post.id}/comments`, {
    text: 'Welcome',
  });
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();

  await app.tapButton('First');
  await app.tapButton('Reply');
  await app.getField('Add a comment').fill('Thank you');
  await app.tapButton('Send');
  await expect(app.getText('Ben Ortiz: Welcome')).toBeVisible();

  await app.tapButton('More');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await app.getText('Delete this post?').waitFor();
  await app.tapButton('Delete');
  await expect(app.getText('Nothing here yet')).toBeVisible();
});

test('a like rolls back offline, and a reader reports and blocks', async ({
  app,
  page,
}) => {
  const author = await createFollowedAuthor(await app.launchSignedIn());
  await author.callApi('POST', '/posts', { kind: 'post', text: 'Buy now' });
  await openFollowing(app);
  await app.tapButton('Like, 0');
  await expect
    .poll(async () => (await listOwnPosts(author))[0].likeCount)
    .toBe(1);
  await app.setAirplaneMode(true);
  await app.tapButton('Remove like, 1');
  await expect(app.getText("Can't reach Okolo")).toBeVisible();
  await expect(app.getButton('Remove like, 1')).toBeVisible();
  await app.setAirplaneMode(false);

  await app.tapButton('More');
  await app.tapButton('Report');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await app.tapButton('Send report');
  await expect(app.getText('A moderator will take a look')).toBeVisible();

  await app.tapButton('More');
  await app.tapButton('Block Ben Ortiz');
  await app.tapButton('Block');
  await expect(app.getText('Nothing here yet')).toBeVisible();
});

test('new posts leave the scroll position alone until they are asked for', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const author = await createFollowedAuthor(await app.launchSignedIn());
  for (let number = 1; number <= 12; number++) {
    await author.callApi('POST', '/posts', {
      kind: 'post',
      text: `Note ${number}.`,
    });
  }
  await openFollowing(app);
  await app.getText('Note 12.').hover();
  await page.mouse.wheel(0, 600);
  await expect(app.getText('Note 6.')).toBeInViewport();
  const position = await app.getText('Note 6.').boundingBox();

  await author.callApi('POST', '/posts', {
    kind: 'post',
    text: 'Breaking news',
  });
  await page.clock.fastForward(61_000);
  await expect(app.getButton('New posts')).toBeVisible();
  expect(await app.getText('Note 6.').boundingBox()).toEqual(position);

  await app.tapButton('New posts');
  await expect(app.getText('Breaking news')).toBeInViewport();
});
