// The dev server: the production app with local stand-ins, sample data and the /dev routes.
import cors from 'cors';
import express from 'express';
import path from 'node:path';
import { createApp } from '../src/app';
import { parseConfig, serverConfigSchema } from '../src/config';
import type { AppContext } from '../src/context';
import { migrateDatabase } from '../src/database/migrate';
import { createSmtpMailer } from '../src/delivery/mailer';
import { createFileMediaStore } from '../src/mediaStore';
import { runCommand } from '../src/operatorError';
import { SERVER_DIRECTORY } from '../src/paths';
import { runServer } from '../src/server';
import { openStorageContext } from '../src/storageContext';
import { AdjustableClock } from './adjustableClock';
import { DEV_DATABASE_URL } from './databaseAdministration';
import { prepareDevDatabase } from './devDatabase';
import { createDevRouter } from './devRoutes';
import { FakeSmsSender, Inbox } from './inbox';
import { seedDatabase } from './seed';
import { startSmtpSink } from './smtpSink';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

await runCommand(async () => {
  const port = process.env.PORT || '3000';
  const inbox = new Inbox(({ to, text }) =>
    console.log(`Message to ${to}: ${text.split('\n')[0]}`),
  );
  const smtpSink = await startSmtpSink(inbox);
  const config = parseConfig(serverConfigSchema, {
    PUBLIC_URL: `http://localhost:${port}`,
    DATA_DIRECTORY: path.join(
      SERVER_DIRECTORY,
      '.data',
      new URL(DEV_DATABASE_URL).pathname,
    ),
    LOG_LEVEL: 'warn',
    RATE_LIMIT_PER_MINUTE: '100000',
    SIGN_IN_CODE_LIMIT_PER_HOUR: '1000',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: port,
    SMTP_URL: smtpSink.url,
  });

  await prepareDevDatabase(config.DATABASE_URL, {
    shouldReset: process.argv.includes('--reset'),
  });
  const clock = new AdjustableClock();
  const context: AppContext = {
    ...(await openStorageContext(config)),
    config,
    clock,
    mailer: createSmtpMailer(config),
    smsSender: new FakeSmsSender(inbox),
    mediaStore: createFileMediaStore(config.DATA_DIRECTORY),
  };
  await migrateDatabase(context.database, context.pool);
  await seedDatabase(context);

  const devApp = express();
  devApp.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 }));
  devApp.use('/dev', createDevRouter(context, inbox, clock));
  devApp.use(createApp(context));
  console.log(`API: ${config.PUBLIC_URL}`);
  await runServer(context, devApp);
  smtpSink.close();
});
