import type { StorageContext } from '../../context';
import type { ResourceDefinition } from '../../resources';
import { getRevision } from './repository';

/** An import by another process reaches this server within this time. */
const REVISION_LIFETIME_MS = 500;

const revisionCache: ResourceDefinition<
  StorageContext,
  { revision: number; expiresAtMs: number }
> = {
  create: () => ({ revision: 0, expiresAtMs: 0 }),
};

/** The revision of the road network. It is cached, because the query takes as long as a short route. */
export async function getCachedRevision(
  context: StorageContext,
): Promise<number> {
  const cache = context.resources.get(revisionCache, context);
  if (performance.now() >= cache.expiresAtMs) {
    cache.revision = await getRevision(context.database);
    cache.expiresAtMs = performance.now() + REVISION_LIFETIME_MS;
  }
  return cache.revision;
}

export function expireCachedRevision(context: StorageContext): void {
  context.resources.get(revisionCache, context).expiresAtMs = 0;
}
