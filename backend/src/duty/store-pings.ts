import { sql } from 'drizzle-orm';
import { REPLACED_GRACE_MS } from '../auth/sessions.service.ts';
import { ONE_PLAN, only, rowsOf, type Db } from '../database/database.ts';

/** A checked ping, with its time on the server's clock. */
export interface GoodPing {
  id: string;
  lat: number;
  lng: number;
  accuracy: number;
  speed: number | null;
  mocked: boolean;
  tag: string | null;
  at: string;
}

export interface Heartbeat {
  session: string;
  pings: GoodPing[];
}

export interface HeartbeatResult {
  n: number;
  replaced: boolean;
  online: boolean;
  orderId: string | null;
  version: number | null;
  hasOffer: boolean;
  missedOffer: boolean;
  /** Taken on duty, whether new or stored before. */
  kept: number;
  stored: number;
  mockedOn: string | null;
  /** Orders cut short after pickup whose trail has grown. */
  lateOn: string[] | null;
}

/**
 * One statement for a whole group of heartbeats: checks each session, stores the pings, moves the live
 * positions and reads what each answer needs. A heartbeat with no result has no usable session.
 * It makes one pass with a lookup a row and never joins two of its own steps: the planner cannot estimate
 * those, and would at times compare every row with every other.
 */
export async function storePings(
  db: Db,
  heartbeats: Heartbeat[],
  now: Date,
): Promise<(HeartbeatResult | undefined)[]> {
  // A row for each ping, and one with no id for a heartbeat that has none.
  const rows = heartbeats.flatMap(({ session, pings }, n) =>
    pings.length > 0 ? pings.map((ping) => ({ n, session, ...ping })) : { n, session },
  );
  const graceStart = new Date(now.getTime() - REPLACED_GRACE_MS).toISOString();
  const statement = sql`${sql.raw(ONE_PLAN)}
    with sent as (
      select f.*, s.partner_id, s.replaced_at is not null as replaced, p.online, a.order_id as active_order,
        coalesce(t.order_id, case when f.tag = a.order_id or f.at >= a.accepted_at then a.order_id end) as order_id,
        t.cut_short and f.at <= t.ended_at as late,
        (f.id is not null
          and (p.online or a.order_id is not null or f.at <= p.duty_ended_at or f.at <= t.ended_at)) is true as kept
      from json_to_recordset(${JSON.stringify(rows)}::text::json) f(
        n int, session uuid, id uuid, lat float8, lng float8, accuracy real, speed real, mocked bool, tag uuid, at timestamptz)
      cross join lateral (select partner_id, replaced_at from sessions where id = f.session limit 1) s
      cross join lateral (select online, duty_ended_at from partners where id = s.partner_id limit 1) p
      left join lateral (
        select order_id, accepted_at from assignments where partner_id = s.partner_id and ended_at is null limit 1
      ) a on true
      left join lateral (
        select * from (
          select order_id, ended_at, outcome <> 'delivered' and stage_times->'picked_up' is not null as cut_short
          from assignments where order_id = f.tag and partner_id = s.partner_id order by accepted_at desc limit 1
        ) ended where nullif(f.tag, a.order_id) is not null limit 1
      ) t on true
      where s.replaced_at is null or s.replaced_at > ${graceStart}
    ), numbered as (
      select *, row_number() over (partition by partner_id, id, kept order by n) as copy from sent
    ), inserted as (
      insert into pings (partner_id, id, order_id, lat, lng, accuracy_m, speed, mocked, recorded_at)
      select partner_id, id, order_id, lat, lng, accuracy, speed, mocked, at from numbered where kept and copy = 1
      on conflict do nothing returning partner_id, id
    ), judged as (
      select *, kept and copy = 1 and (partner_id, id) in (select * from inserted) as stored from numbered
    ), moved as (
      insert into positions as old (partner_id, lat, lng, fix_at, contact_at)
      select distinct on (partner_id) partner_id, case when stored then lat end, case when stored then lng end,
        case when stored then at end, ${now.toISOString()}::timestamptz
      from judged where not replaced order by partner_id, stored desc, at desc
      on conflict (partner_id) do update set
        contact_at = excluded.contact_at,
        lat = case when excluded.fix_at >= coalesce(old.fix_at, '-infinity') then excluded.lat else old.lat end,
        lng = case when excluded.fix_at >= coalesce(old.fix_at, '-infinity') then excluded.lng else old.lng end,
        fix_at = greatest(old.fix_at, excluded.fix_at)
    )
    select json_agg(result) as results from (
      select n, replaced, online, active_order as "orderId",
        count(*) filter (where kept) as kept, count(*) filter (where stored) as stored,
        max(order_id::text) filter (where kept and mocked) as "mockedOn",
        array_agg(order_id) filter (where late) as "lateOn",
        (select version from orders where active_order is not null and id = active_order) as version,
        (select true from offers where partner_id = j.partner_id and state = 'pending' limit 1) is not null as "hasOffer",
        (select true from offers where partner_id = j.partner_id and missed limit 1) is not null as "missedOffer"
      from judged j group by n, partner_id, replaced, online, active_order
    ) result`;
  const { results } = only(await rowsOf<{ results: HeartbeatResult[] | null }>(db, statement));
  const byNumber = new Map(results?.map((result) => [result.n, result]));
  return heartbeats.map((_, n) => byNumber.get(n));
}
