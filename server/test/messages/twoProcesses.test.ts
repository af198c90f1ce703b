import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { getBuildPath } from '../../src/paths';
import { createUsers, listTexts } from '../support/social';
import { connectSocket, waitForEvent } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Starts the production build on the test server's database. */
async function startSecondProcess() {
  const { DATABASE_URL, DATA_DIRECTORY, PUBLIC_URL, SMTP_URL } =
    server.context.config;
  const child = spawn(process.execPath, [getBuildPath('src/main.js')], {
    env: {
      DATABASE_URL,
      DATA_DIRECTORY,
      PUBLIC_URL,
      SMTP_URL,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const port = await new Promise(resolve =>
    createInterface(child.stdout).on(
      'line',
      line =>
        line.includes('server listening') && resolve(JSON.parse(line).port),
    ),
  );
  return { child, url: `http://127.0.0.1:${port}` };
}

async function startChat() {
  const [ana, boris] = await createUsers(server, 2);
  const { id: conversationId } = (
    await ana.api.post('/conversations').send({ userId: boris.id })
  ).body;
  const { child, url } = await startSecondProcess();
  const anaSocket = await connectSocket(url, ana.token);
  const borisSocket = await connectSocket(server.url, boris.token);
  const createMessage = (text: string) => ({
    conversationId,
    clientId: `client-id-${text}`,
    text,
  });
  return {
    ana,
    boris,
    conversationId,
    child,
    anaSocket,
    borisSocket,
    createMessage,
  };
}

it('delivers a message to a user on another process', async () => {
  const { anaSocket, borisSocket, createMessage } = await startChat();
  const delivery = waitForEvent(borisSocket, 'message:new');
  anaSocket.emit('message:send', createMessage('Hello'));
  expect(await delivery).toMatchObject({ text: 'Hello' });
});

it('loses and duplicates nothing when a process is killed and the sender repeats its messages', async () => {
  const {
    ana,
    boris,
    conversationId,
    child,
    anaSocket,
    borisSocket,
    createMessage,
  } = await startChat();
  const texts = Array.from({ length: 30 }, (_, index) => String(index));
  texts.forEach(text => anaSocket.emit('message:send', createMessage(text)));
  await waitForEvent(borisSocket, 'message:new');
  child.kill('SIGKILL');
  await once(child, 'exit');

  const reconnectedSocket = await connectSocket(server.url, ana.token);
  for (const text of texts) {
    await reconnectedSocket.emitWithAck('message:send', createMessage(text));
  }
  expect(
    (
      await listTexts(
        boris,
        `/conversations/${conversationId}/messages?limit=100`,
      )
    ).reverse(),
  ).toEqual(texts);
});

it('exits with code 0 on SIGTERM while a socket is open', async () => {
  const { child } = await startChat();
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});
