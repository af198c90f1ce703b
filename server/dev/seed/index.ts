import { sql } from 'kysely';
import type { AppContext } from '../../src/context';
import { seedPeople } from './people';
import { seedExtract, seedTown } from './town';
import { seedSavedPlaces } from './savedPlaces';
import { seedTrips } from './trips';
import { seedSocial } from './social';
import { seedMessages } from './messages';
import { seedPages } from './pages';
import { seedBusiness } from './business';
import { seedMarket } from './market';
import { seedPoints } from './points';
import { seedEvents } from './events';
import { seedCommunities } from './communities';
import { seedCourses } from './courses';

type SeedStep = (context: AppContext) => Promise<void>;

/** In dependency order. Each step runs once per database. */
const SEED_STEPS: Record<string, SeedStep> = {
  people: seedPeople,
  town: seedTown,
  savedPlaces: seedSavedPlaces,
  trips: seedTrips,
  social: seedSocial,
  messages: seedMessages,
  pages: seedPages,
  business: seedBusiness,
  market: seedMarket,
  points: seedPoints,
  events: seedEvents,
  communities: seedCommunities,
  courses: seedCourses,
};

export async function seedDatabase(context: AppContext): Promise<void> {
  const { rows } = await sql<{
    name: string;
  }>`select name from dev.seed_steps`.execute(context.database);
  const steps = { ...SEED_STEPS };
  const source = process.env.OSM_SOURCE;
  if (source) {
    steps[source] = () => seedExtract(context, source);
  }
  for (const [name, runStep] of Object.entries(steps)) {
    if (!rows.some(row => row.name === name)) {
      console.log(`Seeding ${name}`);
      await runStep(context);
      await sql`insert into dev.seed_steps values (${name})`.execute(
        context.database,
      );
    }
  }
}
