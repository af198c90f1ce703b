import type { AppContext } from '../../context';
import type { MediaViewer } from '../media/schemas';
import { findVisibleBusiness } from './accessService';
import { findBusinessIdOfItem } from './catalogRepository';

export async function canViewBusinessMedia(
  context: AppContext,
  viewer: MediaViewer,
  businessId: string,
): Promise<boolean> {
  return Boolean(await findVisibleBusiness(context, viewer.userId, businessId));
}

export async function canViewCatalogMedia(
  context: AppContext,
  viewer: MediaViewer,
  itemId: string,
): Promise<boolean> {
  const businessId = await findBusinessIdOfItem(context.database, itemId);
  return (
    businessId !== undefined &&
    canViewBusinessMedia(context, viewer, businessId)
  );
}
