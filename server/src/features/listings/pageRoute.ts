import { formatMoney } from '@okolo/map-core/money';
import type { Route } from '../../http/route';
import { defineSharePageRoute } from '../../web/sharePage';
import { findListing } from './service';

const LABELS = {
  en: {
    day: 'day',
    month: 'month',
    reserved: 'Reserved',
    closed: 'Closed',
    rooms: 'Rooms',
    areaUnit: 'm²',
  },
  ru: {
    day: 'сутки',
    month: 'мес.',
    reserved: 'Забронировано',
    closed: 'Закрыто',
    rooms: 'Комнат',
    areaUnit: 'м²',
  },
};

export const listingPageRoute: Route = defineSharePageRoute({
  operationId: 'getListingPage',
  entityName: 'listing',
  async findContent(context, listingId, language) {
    const listing = await findListing(context, null, listingId);
    if (!listing) {
      return undefined;
    }
    const labels = LABELS[language];
    const { price, rentPeriod, status, address, roomCount, areaM2, seller } =
      listing;
    return {
      ...listing,
      headline:
        formatMoney(price, language) +
        (rentPeriod ? ` / ${labels[rentPeriod]}` : ''),
      facts: [
        status !== 'active' && labels[status],
        address,
        roomCount !== null && `${labels.rooms}: ${roomCount}`,
        areaM2 !== null && `${areaM2} ${labels.areaUnit}`,
        seller.displayName,
      ],
    };
  },
});
