import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Inbox } from './inbox';

/** Starts an SMTP server on a free loopback port that delivers everything to `inbox`. */
export async function startSmtpSink(
  inbox: Inbox,
): Promise<{ url: string; close(): void }> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(content => PostalMime.parse(content))
        .then(({ subject, text }) => {
          inbox.addMessage(envelope.rcptTo[0].address, `${subject}\n${text}`);
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => smtpServer.close(),
  };
}
