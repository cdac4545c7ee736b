import { OFFER_RADIUS_M, type FreePartner } from '@partner/domain/rules/dispatch';
import { degreesAround, type Point } from '@partner/domain/rules/geo';
import { FRESH_FIX_MS } from '@partner/domain/rules/pings';
import { sql } from 'drizzle-orm';
import { only, rowsOf, type Db } from '../database/database.ts';

const span = (degrees: number[]) => {
  const reach = degreesAround(OFFER_RADIUS_M);
  return sql`between ${Math.min(...degrees) - reach} and ${Math.max(...degrees) + reach}`;
};

/** Who may be offered an order, in the box around these pickups. */
export async function freePartners(
  db: Db,
  pickups: Point[],
  now: Date,
  partnerId?: string,
): Promise<FreePartner[]> {
  const freshSince = new Date(now.getTime() - FRESH_FIX_MS).toISOString();
  // One JSON value is read several times faster than thousands of rows. `is true` and `is false` make hashed
  // lookups: joins would compare every row with every other while the statistics still show a quiet night.
  const query = sql`
    select json_agg(json_build_array(partner_id, lat, lng)) as free from positions
    where fix_at >= ${freshSince}
      and lat ${span(pickups.map(({ lat }) => lat))} and lng ${span(pickups.map(({ lng }) => lng))}
      and (partner_id in (select id from partners where online and status = 'approved')) is true
      and (partner_id in (select partner_id from assignments where ended_at is null)) is false
      and (partner_id in (select partner_id from offers where state = 'pending')) is false
      ${partnerId ? sql`and partner_id = ${partnerId}` : sql``}`;
  const { free } = only(await rowsOf<{ free: [string, number, number][] | null }>(db, query));
  return (free ?? []).map(([id, lat, lng]) => ({ id, lat, lng }));
}
