import type { AppContext } from '../../../src/context';

export async function seedTown(_context: AppContext): Promise<void> {}
