// SQL fragments for every feature that shows businesses. `businessIdColumn` is a qualified column of
// the surrounding query, such as 'stayRequests.businessId'. `viewerId` is null for an anonymous viewer.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isUserVisible } from '../people/personSql';
import type { BusinessSummary } from './summarySchema';

/** A business is visible when its owner is. */
export function isBusinessVisible(
  businessIdColumn: string,
  viewerId: string | null,
): RawBuilder<SqlBool> {
  return sql`exists (
    select from businesses business
    where business.id = ${sql.ref(businessIdColumn)} and ${isUserVisible('business.ownerId', viewerId)}
  )`;
}

/** A `BusinessSummary`, or null for a null id. It does not check visibility. */
export function selectBusinessSummary(
  businessIdColumn: string,
): RawBuilder<BusinessSummary> {
  return sql`(
    select json_build_object(
      'id', business.id,
      'name', business.name,
      'category', business.category,
      'placeId', business.place_id,
      'location', (select json_build_object('lat', lat, 'lng', lng) from places venue where venue.id = business.place_id),
      'acceptsPoints', business.accepts_points,
      'isHotel', business.is_hotel
    )
    from businesses business where business.id = ${sql.ref(businessIdColumn)}
  )`;
}
