// SQL fragments about the current row of `listings`. `viewerId` is null for an anonymous viewer.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { selectMoney } from '../../money';
import { selectCoverUrl } from '../media/mediaSql';
import { isUserVisible } from '../people/personSql';
import type { ListingSummary } from './schemas';

/** Who may open a listing and its photos. A closed listing stays readable for those who have its link or chat. */
export function isListingVisible(viewerId: string | null): RawBuilder<SqlBool> {
  return sql`(
    (listings.hidden_at is null or listings.seller_id = ${viewerId}) and ${isUserVisible('listings.sellerId', viewerId)}
  )`;
}

export const listingSummaryJson: RawBuilder<ListingSummary> = sql`json_build_object(
  'id', listings.id,
  'kind', listings.kind,
  'status', listings.status,
  'title', listings.title,
  'price', ${selectMoney('listings.price', 'listings.currency')},
  'rentPeriod', listings.rent_period,
  'location', json_build_object('lat', listings.lat, 'lng', listings.lng),
  'address', listings.address,
  'roomCount', listings.room_count,
  'areaM2', listings.area_m2,
  'coverUrl', ${selectCoverUrl('listing', 'listings.id')},
  'isHidden', listings.hidden_at is not null
)`;
