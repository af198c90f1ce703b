import type { AppContext } from '../../../src/context';

export async function seedEvents(_context: AppContext): Promise<void> {}
