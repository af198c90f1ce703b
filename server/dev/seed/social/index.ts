import type { AppContext } from '../../../src/context';

export async function seedSocial(_context: AppContext): Promise<void> {}
