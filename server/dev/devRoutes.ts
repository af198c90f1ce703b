import express, { Router } from 'express';
import type { AppContext } from '../src/context';
import { jobs } from '../src/features';
import type { AdjustableClock } from './adjustableClock';
import type { Inbox } from './inbox';
import { SAMPLE_PEOPLE } from './seed/people';
import { getTestAddress, signInTestUser } from './testUsers';

/** Routes under /dev for the dev panel and the end-to-end tests. */
export function createDevRouter(
  context: AppContext,
  inbox: Inbox,
  clock: AdjustableClock,
): Router {
  const router = Router();
  router.use(express.json());

  router.get('/state', (_request, response) => {
    response.json({
      testLogins: SAMPLE_PEOPLE.filter(person => person.role).map(
        ({ username, role }) => ({
          username,
          role,
          address: getTestAddress(username),
        }),
      ),
      messages: inbox.messages.slice(0, 50),
      clockOffsetMs: clock.offsetMs,
    });
  });

  router.post('/sessions', async (request, response) => {
    response.json(await signInTestUser(context, request.body));
  });

  router.put('/clock', (request, response) => {
    clock.offsetMs = Number(request.body.offsetMs);
    response.status(204).end();
  });

  // The job scheduler follows the system time, so recurring jobs are run on request.
  router.post('/recurring-jobs', async (_request, response) => {
    for (const job of jobs.filter(({ schedule }) => schedule)) {
      await job.run(context, undefined as never);
    }
    response.status(204).end();
  });

  return router;
}
