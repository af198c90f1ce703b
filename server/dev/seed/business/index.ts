import type { AppContext } from '../../../src/context';

export async function seedBusiness(_context: AppContext): Promise<void> {}
