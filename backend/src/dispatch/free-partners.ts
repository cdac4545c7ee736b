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
  // One JSON value is read several times faster than thousands of rows.
  const query = sql`
    select json_agg(json_build_array(p.id, f.lat, f.lng)) as free
    from positions f join partners p on p.id = f.partner_id
    where p.online and p.status = 'approved' and f.fix_at >= ${freshSince}
      and f.lat ${span(pickups.map(({ lat }) => lat))} and f.lng ${span(pickups.map(({ lng }) => lng))}
      and not exists (select from assignments a where a.partner_id = p.id and a.ended_at is null)
      and not exists (select from offers o where o.partner_id = p.id and o.state = 'pending')
      ${partnerId ? sql`and p.id = ${partnerId}` : sql``}`;
  const { free } = only(await rowsOf<{ free: [string, number, number][] | null }>(db, query));
  return (free ?? []).map(([id, lat, lng]) => ({ id, lat, lng }));
}
