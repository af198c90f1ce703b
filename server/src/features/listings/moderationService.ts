import type { AppContext } from '../../context';
import type { MediaViewer } from '../media/schemas';
import type { ReportTargetRule } from '../reports/targetRule';
import { isViewable, listListingsById, updateListing } from './repository';
import { removeListing } from './service';

export function canViewListingMedia(
  context: AppContext,
  viewer: MediaViewer,
  listingId: string,
): Promise<boolean> {
  return isViewable(context.database, viewer.userId, listingId, viewer.isStaff);
}

export const listingReportRule: ReportTargetRule = {
  isVisible: (context, reporterId, listingId) =>
    isViewable(context.database, reporterId, listingId, false),
  async listContent(context, listingIds) {
    const listings = await listListingsById(context.database, listingIds);
    return listings.map(listing => ({
      ...listing,
      author: listing.seller,
      text: [
        listing.title,
        `${listing.price.amount} ${listing.price.currency}`,
        listing.address,
        listing.description,
      ]
        .filter(Boolean)
        .join('\n'),
    }));
  },
  setHidden: ({ database, clock }, listingId, isHidden) =>
    updateListing(database, listingId, {
      hiddenAt: isHidden ? clock.now() : null,
    }),
  remove: removeListing,
};
