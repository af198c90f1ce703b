import type { AppContext } from '../../../src/context';

export async function seedCommunities(_context: AppContext): Promise<void> {}
