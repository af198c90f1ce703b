import {
  Logger as JobLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext, StorageContext } from './context';

const JOB_CONCURRENCY = 3;

export interface Job<Payload = never> {
  name: string;
  /** Cron expression in UTC, for a recurring job. */
  schedule?: string;
  /** Retried with backoff after a failure, so it must be idempotent. */
  run(context: AppContext, payload: Payload): Promise<void>;
}

/** Enqueues within the current transaction. A pending job with the same `jobKey` is replaced. */
export async function enqueueJob<Payload>(
  context: StorageContext,
  job: Pick<Job<Payload>, 'name'>,
  payload: Payload,
  jobKey: string | null = null,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey})
  `.execute(context.database);
}

export function createRunnerOptions(
  context: AppContext,
  jobs: Job[],
): RunnerOptions {
  return {
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new JobLogger(() => (level, message) => {
      context.logger[String(level) === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload as never),
      ]),
    ),
  };
}

export function startJobRunner(
  context: AppContext,
  jobs: Job[],
): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}
