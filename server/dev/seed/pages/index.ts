import type { AppContext } from '../../../src/context';

export async function seedPages(_context: AppContext): Promise<void> {}
