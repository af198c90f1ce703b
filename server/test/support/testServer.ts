import { runOnce } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/databaseAdministration';
import { FakeSmsSender, Inbox } from '../../dev/inbox';
import { signInTestUser, type TestUserOptions } from '../../dev/testUsers';
import { createApp } from '../../src/app';
import { parseConfig, serverConfigSchema } from '../../src/config';
import type { AppContext } from '../../src/context';
import { jobs } from '../../src/features';
import { createRunnerOptions } from '../../src/jobs';
import { createFileMediaStore } from '../../src/mediaStore';
import { startHttpServer } from '../../src/server';
import {
  closeStorageContext,
  openStorageContext,
} from '../../src/storageContext';

/** Stands still until a test moves it. */
export class FakeClock {
  private timeMs = Date.parse('2027-01-11T12:00:00Z');

  now() {
    return new Date(this.timeMs);
  }

  setTime(isoTime: string) {
    this.timeMs = Date.parse(isoTime);
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }
}

interface TestServerOptions {
  environment?: Record<string, string>;
  overrides?: Partial<AppContext>;
}

/** Starts the app on a database of its own. Call it at the top level of a test file or `describe` block. */
export async function startTestServer({
  environment,
  overrides,
}: TestServerOptions = {}) {
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: getDatabaseUrl(`okolo_test_${randomUUID().slice(0, 8)}`),
    DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'okolo-test-')),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://okolo.test',
    SMTP_URL: 'smtp://127.0.0.1',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000',
    WRITE_LIMIT_PER_MINUTE: '100000',
    SIGN_IN_CODE_LIMIT_PER_HOUR: '1000',
    ...environment,
  });
  await createDatabase(config.DATABASE_URL, inject('templateDatabaseUrl'));

  const clock = new FakeClock();
  const inbox = new Inbox();
  const context: AppContext = {
    ...(await openStorageContext(config)),
    config,
    clock,
    mailer: {
      sendMail: async ({ to, subject, text }) =>
        inbox.addMessage(to, `${subject}\n${text}`),
    },
    smsSender: new FakeSmsSender(inbox),
    mediaStore: createFileMediaStore(config.DATA_DIRECTORY),
    ...overrides,
  };
  const httpServer = await startHttpServer(context, createApp(context));
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await closeStorageContext(context);
    await dropDatabase(config.DATABASE_URL);
    await rm(config.DATA_DIRECTORY, { recursive: true });
  });

  const createClient = (token: string) =>
    supertest.agent(url).auth(token, { type: 'bearer' });

  return {
    context,
    clock,
    inbox,
    url,
    /** Sends requests without a session. */
    api: supertest.agent(url),
    createClient,
    async createTestUser(options: Partial<TestUserOptions> = {}) {
      const { token, account } = await signInTestUser(context, {
        username: `user-${randomUUID().slice(0, 8)}`,
        ...options,
      });
      return {
        id: account.id,
        username: account.username,
        token,
        api: createClient(token),
      };
    },
    runEnqueuedJobs: () => runOnce(createRunnerOptions(context, jobs)),
    runRecurringJob: (name: string) =>
      jobs.find(job => job.name === name)!.run(context, undefined as never),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createTestUser']>>;
