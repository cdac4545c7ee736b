import type { DeskOrderDetail } from '@partner/domain/contract/desk';
import type { Tracking } from '@partner/domain/contract/tracking';
import { STAGES } from '@partner/domain/rules/stages';
import { SECOND } from '@partner/domain/rules/time';
import { sql, type SQL } from 'drizzle-orm';
import { rowsOf } from '../backend/src/database/database.ts';
import type { Courier } from './courier.ts';
import type { Office } from './office.ts';
import type { World } from './world.ts';

const PING_TIME_TOLERANCE_MS = 30 * SECOND;

interface Scene {
  world: World;
  office: Office;
  couriers: Courier[];
}

const rows = <Row>({ world }: Scene, query: SQL) => rowsOf<Row>(world.service.db, query);

/** Where the phone, the console and the tracking page tell different stories. */
export async function disagreements(
  { world, office, couriers }: Scene,
  orderIds: Iterable<string>,
): Promise<string[]> {
  const found: string[] = [];
  for (const courier of couriers) courier.look();
  for (const id of orderIds) {
    const desk: DeskOrderDetail = await world.service.admin.order({ id });
    const page: Tracking = await world.service.admin.get(`/track/${office.orders.get(id)?.trackingToken}`);
    if (page.status !== desk.status)
      found.push(`${desk.code}: console ${desk.status}, tracking page ${page.status}`);
    for (const courier of couriers) {
      const shown = courier.shown.get(id)?.status;
      const expected = courier.id === desk.partnerId ? desk.status : 'released';
      if (shown && shown !== expected) found.push(`${desk.code}: phone ${shown}, expected ${expected}`);
    }
  }
  return found;
}

function leftovers({ couriers }: Scene): string[] {
  return couriers.flatMap(({ id, phone, complaints }) => {
    const { session, queuedActions, queuedPings, delivery } = phone.state;
    const isDone = session.status === 'signed_in' && queuedActions + queuedPings === 0 && !delivery;
    const state = {
      session,
      queuedActions,
      queuedPings,
      order: delivery?.order.code,
      refused: delivery?.refused,
    };
    return isDone ? complaints : [...complaints, `partner ${id} is left with ${JSON.stringify(state)}`];
  });
}

async function wrongPay(scene: Scene): Promise<string[]> {
  const rides = await rows<{ id: string; outcome: string; earned: number; entries: number; paid: number }>(
    scene,
    sql`select a.order_id as id, a.outcome, a.earned, count(l.id)::int as entries, coalesce(sum(l.amount), 0)::int as paid
      from assignments a left join ledger l on l.order_id = a.order_id and l.partner_id = a.partner_id
      where a.outcome is distinct from 'released' group by a.id`,
  );
  return rides.flatMap(({ id, outcome, earned, entries, paid }) => {
    const { code, payout } = scene.office.orders.get(id) ?? {};
    const isRight = outcome === 'delivered' ? entries === 1 && paid === payout : paid === earned;
    return isRight ? [] : `${code}: ${outcome} paid ${paid} in ${entries} entries`;
  });
}

async function wrongSteps(scene: Scene): Promise<string[]> {
  const events = await rows<{ id: string; partner: string | null; kind: string; stage: string | null }>(
    scene,
    sql`select order_id as id, partner_id as partner, kind, detail->>'stage' as stage from order_events order by order_events.id`,
  );
  const found: string[] = [];
  const recorded = new Set<string>();
  const sinceAccept = new Set<string>();
  const wrongTries = new Map<string, number>();
  for (const { id, partner, kind, stage } of events) {
    if (kind === 'accepted') for (const each of STAGES) sinceAccept.delete(`${id} ${each}`);
    if (kind === 'late_step') recorded.add(`${id} ${stage}`);
    if (kind === 'wrong_code')
      wrongTries.set(`${partner} ${id}`, (wrongTries.get(`${partner} ${id}`) ?? 0) + 1);
    if (!STAGES.some((each) => each === kind)) continue;
    if (sinceAccept.has(`${id} ${kind}`)) found.push(`step ${id} ${kind} is doubled`);
    sinceAccept.add(`${id} ${kind}`);
    recorded.add(`${id} ${kind}`);
  }
  for (const { id, promised, wrongCodes, shown } of scene.couriers) {
    for (const step of promised.keys())
      if (!recorded.has(step)) found.push(`step ${step} was saved and is missing`);
    for (const orderId of shown.keys()) {
      const [spent, typed] = [wrongTries.get(`${id} ${orderId}`) ?? 0, wrongCodes.get(orderId) ?? 0];
      if (spent > typed) found.push(`order ${orderId}: ${typed} wrong codes spent ${spent} tries`);
    }
  }
  return found;
}

async function wrongPings(scene: Scene): Promise<string[]> {
  const found: string[] = [];
  for (const { id, pings } of scene.couriers) {
    const query = sql`select id, (extract(epoch from recorded_at) * 1000)::float8 as at from pings where partner_id = ${id}`;
    const stored = new Map(
      (await rows<{ id: string; at: number }>(scene, query)).map((ping) => [ping.id, ping.at]),
    );
    for (const [pingId, trueAt] of pings) {
      const at = stored.get(pingId);
      if (at === undefined) found.push(`ping ${pingId} is missing`);
      else if (Math.abs(at - trueAt) > PING_TIME_TOLERANCE_MS)
        found.push(`ping ${pingId} is dated ${at - trueAt} ms out`);
    }
    for (const pingId of stored.keys())
      if (!pings.has(pingId)) found.push(`ping ${pingId} is not one that its phone took`);
  }
  return found;
}

/** Every broken promise, once the network has healed and the work is done. */
export async function audit(scene: Scene): Promise<string[]> {
  return [
    ...leftovers(scene),
    ...(await wrongPay(scene)),
    ...(await wrongSteps(scene)),
    ...(await wrongPings(scene)),
    ...(await disagreements(scene, scene.office.orders.keys())),
  ];
}
