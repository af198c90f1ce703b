import express from 'express';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Inbox } from '../dev/inbox';
import { startSmtpSink } from '../dev/smtpSink';
import { createSmtpMailer } from '../src/delivery/mailer';
import { createHttpSmsSender } from '../src/delivery/smsSender';

async function startGateway(status: number) {
  const requests: object[] = [];
  const httpServer = express()
    .use(express.json(), (request, response) => {
      requests.push({
        authorization: request.headers.authorization,
        body: request.body,
      });
      response.sendStatus(status);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => void httpServer.close());
  return { url: `http://127.0.0.1:${httpServer.address().port}`, requests };
}

describe('createHttpSmsSender', () => {
  it('posts the message with the bearer token', async () => {
    const gateway = await startGateway(202);
    await createHttpSmsSender(gateway.url, 'secret').sendSms({
      to: '+995555123456',
      text: 'Hello',
    });
    expect(gateway.requests).toEqual([
      {
        authorization: 'Bearer secret',
        body: { to: '+995555123456', text: 'Hello' },
      },
    ]);
  });

  it('rejects when the gateway refuses the message', async () => {
    const gateway = await startGateway(402);
    await expect(
      createHttpSmsSender(gateway.url).sendSms({
        to: '+995555123456',
        text: 'Hello',
      }),
    ).rejects.toThrow('status 402');
  });
});

describe('createSmtpMailer', () => {
  it('delivers Cyrillic text over SMTP', async () => {
    const inbox = new Inbox();
    const sink = await startSmtpSink(inbox);
    onTestFinished(sink.close);
    const mailer = createSmtpMailer({
      SMTP_URL: sink.url,
      PUBLIC_URL: 'https://okolo.test',
    });
    await mailer.sendMail({
      to: 'ana@example.com',
      subject: 'Код',
      text: 'Привет',
    });
    expect(inbox.findLatestMessage('ana@example.com')?.text.trim()).toBe(
      'Код\nПривет',
    );
  });
});
