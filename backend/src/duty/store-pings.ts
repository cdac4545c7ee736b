import { sql } from 'drizzle-orm';
import { REPLACED_GRACE_MS } from '../auth/sessions.service.ts';
import { only, rowsOf, type Db } from '../database/database.ts';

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
  kept: number | null;
  stored: number | null;
  mockedOn: string | null;
  /** Orders cut short after pickup whose trail has grown. */
  lateOn: string[] | null;
}

/**
 * One statement for a whole group of heartbeats: checks each session, stores the pings, moves the live
 * positions and reads what each answer needs. A heartbeat with no result has no usable session.
 * The lookups are lateral with a limit, so that each is an index probe whatever the planner estimates.
 */
export async function storePings(db: Db, heartbeats: Heartbeat[], now: Date): Promise<(HeartbeatResult | undefined)[]> {
  const callers = JSON.stringify(heartbeats.map(({ session }, n) => ({ n, session })));
  const fixes = JSON.stringify(heartbeats.flatMap(({ pings }, n) => pings.map((ping) => ({ n, ...ping }))));
  const graceStart = new Date(now.getTime() - REPLACED_GRACE_MS).toISOString();
  const statement = sql`
    with caller as (
      select r.n, s.partner_id, s.replaced_at is not null as replaced, p.*, a.*
      from json_to_recordset(${callers}::text::json) r(n int, session uuid)
      cross join lateral (select partner_id, replaced_at from sessions where id = r.session limit 1) s
      cross join lateral (select online, duty_ended_at from partners where id = s.partner_id limit 1) p
      left join lateral (
        select order_id, accepted_at from assignments where partner_id = s.partner_id and ended_at is null limit 1
      ) a on true
      where s.replaced_at is null or s.replaced_at > ${graceStart}
    ), kept as (
      select f.*, c.partner_id, c.replaced,
        coalesce(t.order_id, case when f.at >= c.accepted_at then c.order_id end) as order_id,
        t.return_state is not null and f.at <= t.ended_at as late
      from json_to_recordset(${fixes}::text::json)
        f(n int, id uuid, lat float8, lng float8, accuracy real, speed real, mocked bool, tag uuid, at timestamptz)
      join caller c on c.n = f.n
      left join lateral (
        select order_id, ended_at, return_state from assignments
        where f.tag is not null and order_id = f.tag and partner_id = c.partner_id order by accepted_at desc limit 1
      ) t on true
      where c.online or c.order_id is not null or f.at <= c.duty_ended_at or f.at <= t.ended_at
    ), distinct_pings as (
      select distinct on (partner_id, id) * from kept order by partner_id, id, n
    ), inserted as (
      insert into pings (partner_id, id, order_id, lat, lng, accuracy_m, speed, mocked, recorded_at)
      select partner_id, id, order_id, lat, lng, accuracy, speed, mocked, at from distinct_pings
      on conflict do nothing returning partner_id, id
    ), stored as (
      select * from distinct_pings join inserted using (partner_id, id)
    ), moved as (
      insert into positions as old (partner_id, lat, lng, fix_at, contact_at)
      select distinct on (c.partner_id) c.partner_id, s.lat, s.lng, s.at, ${now.toISOString()}::timestamptz
      from caller c left join stored s on s.n = c.n where not c.replaced order by c.partner_id, s.at desc nulls last
      on conflict (partner_id) do update set
        contact_at = excluded.contact_at,
        lat = case when excluded.fix_at >= coalesce(old.fix_at, '-infinity') then excluded.lat else old.lat end,
        lng = case when excluded.fix_at >= coalesce(old.fix_at, '-infinity') then excluded.lng else old.lng end,
        fix_at = greatest(old.fix_at, excluded.fix_at)
    )
    select json_agg(result) as results from (
      select c.n, c.replaced, c.online, c.order_id as "orderId", k.kept, s.stored, k."mockedOn", k."lateOn",
        (select version from orders where id = c.order_id) as version,
        (select true from offers where partner_id = c.partner_id and state = 'pending' limit 1) is not null as "hasOffer",
        (select true from offers where partner_id = c.partner_id and missed limit 1) is not null as "missedOffer"
      from caller c
      left join (
        select n, count(*) as kept, max(order_id::text) filter (where mocked) as "mockedOn",
          array_agg(order_id) filter (where late) as "lateOn"
        from kept group by n
      ) k on k.n = c.n
      left join (select n, count(*) as stored from stored group by n) s on s.n = c.n
    ) result`;
  const { results } = only(await rowsOf<{ results: HeartbeatResult[] | null }>(db, statement));
  const byNumber = new Map(results?.map((result) => [result.n, result]));
  return heartbeats.map((_, n) => byNumber.get(n));
}
