import type { AppContext } from '../../../src/context';

export async function seedTrips(_context: AppContext): Promise<void> {}
