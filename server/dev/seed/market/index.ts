import type { AppContext } from '../../../src/context';

export async function seedMarket(_context: AppContext): Promise<void> {}
