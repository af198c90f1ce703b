import { randomUUID } from 'node:crypto';
import { createTestUser } from './support/devServer';
import { expect, test } from './support/fixtures';

test.use({ hasBaseMap: false });

async function openThread(app) {
  const peer = await createTestUser();
  const user = await app.launchSignedIn();
  const { id } = await user.callApi('POST', '/conversations', {
    userId: peer.account.id,
  });
  await app.openLink(`okolo://conversations/${id}`);
  await expect(app.getText('Say hello')).toBeVisible();
  const messagesPath = `/conversations/${id}/messages`;
  return {
    peer,
    id,
    sendAsPeer: (text: string) =>
      peer.callApi('POST', messagesPath, { clientId: randomUUID(), text }),
    listPeerTexts: async () =>
      (await peer.callApi('GET', messagesPath)).items
        .map(message => message.text)
        .reverse(),
  };
}

async function sendText(app, text: string) {
  await app.getField('Message').fill(text);
  await app.tapButton('Send');
}

test('a message shows as read once the other user has read it', async ({
  app,
  page,
}) => {
  const { peer, id } = await openThread(app);
  await sendText(app, 'Hello');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await peer.callApi('PUT', `/conversations/${id}/read`, { sequence: 1 });
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('three messages sent offline with a wrong clock arrive once, in order, after a restart', async ({
  app,
  page,
}) => {
  const { listPeerTexts } = await openThread(app);
  await app.setAirplaneMode(true);
  for (const [index, text] of ['First', 'Second', 'Third'].entries()) {
    await app.updateDevice({ clockOffsetMs: -index * 3_600_000 });
    await sendText(app, text);
  }
  await expect(page.getByRole('img', { name: 'Sending' })).toHaveCount(3);
  await app.restart();
  await page.getByRole('tablist').waitFor();
  await app.setAirplaneMode(false);
  await expect.poll(listPeerTexts).toEqual(['First', 'Second', 'Third']);
});

test('messages that arrive during a disconnect fill the gap in order', async ({
  app,
  page,
}) => {
  const { sendAsPeer } = await openThread(app);
  await sendAsPeer('Reply 1');
  await expect(app.getText('Reply 1')).toBeVisible();
  await app.setAirplaneMode(true);
  await sendAsPeer('Reply 2');
  await sendAsPeer('Reply 3');
  await app.setAirplaneMode(false);
  await sendAsPeer('Reply 4');

  const listTextsFromTop = () =>
    page
      .getByText(/^Reply \d$/)
      .evaluateAll(elements =>
        elements
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top -
              second.getBoundingClientRect().top,
          )
          .map(element => element.textContent),
      );
  await expect
    .poll(listTextsFromTop)
    .toEqual(['Reply 1', 'Reply 2', 'Reply 3', 'Reply 4']);
});
