import type { Server } from 'node:http';
import type { AppContext } from './context';
import type { DB } from './database/generated/schema';
import type { Route } from './http/route';
import type { Job } from './jobs';

/** One kind of data that a feature stores about a user. */
export interface UserDataCategory {
  /** File name in the export archive, in camelCase. */
  name: string;
  /** Every table that this category covers. A test compares these with the foreign keys to `users`. */
  tables: (keyof DB)[];
  exportRecords(context: AppContext, userId: string): Promise<object[]>;
  /** Runs before the `users` row is deleted. Needed only for what ON DELETE CASCADE leaves: files, counters, ownership. */
  purge?(context: AppContext, userId: string): Promise<void>;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  userData?: UserDataCategory[];
  /** Runs once before `httpServer` listens. */
  start?(context: AppContext, httpServer: Server): void | Promise<void>;
  /** Runs at the start of a graceful shutdown, to close connections that would outlast it. */
  stop?(context: AppContext): void;
}
