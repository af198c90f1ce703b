import { createApp } from './app';
import { parseConfig, serverConfigSchema } from './config';
import type { AppContext } from './context';
import { assertDatabaseMigrated } from './database/migrate';
import { createSmtpMailer } from './delivery/mailer';
import { createHttpSmsSender } from './delivery/smsSender';
import { createFileMediaStore } from './mediaStore';
import { runCommand } from './operatorError';
import { runServer } from './server';
import { openStorageContext } from './storageContext';

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const context: AppContext = {
    ...(await openStorageContext(config)),
    config,
    mailer: createSmtpMailer(config),
    smsSender: config.SMS_GATEWAY_URL
      ? createHttpSmsSender(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : null,
    mediaStore: createFileMediaStore(config.DATA_DIRECTORY),
  };
  await assertDatabaseMigrated(context.database);
  await runServer(context, createApp(context));
});
