import type { Pool } from 'pg';
import type { Clock } from './clock';
import type { Config, StorageConfig } from './config';
import type { Database } from './database/connection';
import type { Mailer } from './delivery/mailer';
import type { SmsSender } from './delivery/smsSender';
import type { Logger } from './logger';
import type { MediaStore } from './mediaStore';
import type { ResourceRegistry } from './resources';

/** Dependencies of code that also runs from a command, such as an import. */
export interface StorageContext {
  config: StorageConfig;
  /** The current transaction inside `runInTransaction`, otherwise the connection pool. */
  database: Database;
  /** For libraries that need the driver. Its queries are outside the current transaction. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  resources: ResourceRegistry;
}

/** The first argument of every service function. */
export interface AppContext extends StorageContext {
  config: Config;
  mailer: Mailer;
  /** Null when the operator has configured no SMS gateway. */
  smsSender: SmsSender | null;
  mediaStore: MediaStore;
}
