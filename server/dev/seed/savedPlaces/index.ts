import type { AppContext } from '../../../src/context';

export async function seedSavedPlaces(_context: AppContext): Promise<void> {}
