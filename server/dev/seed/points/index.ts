import type { AppContext } from '../../../src/context';

export async function seedPoints(_context: AppContext): Promise<void> {}
