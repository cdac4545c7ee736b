import { Injectable } from '@nestjs/common';
import { ping, type PingsAnswer, type pingsBody } from '@partner/domain/contract/duty';
import { isGoodAccuracy } from '@partner/domain/rules/pings';
import { clockGap, DAY, HOUR, MINUTE, SECOND } from '@partner/domain/rules/time';
import { lt } from 'drizzle-orm';
import type { z } from 'zod';
import type { PartnerCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { prune } from '../common/prune.ts';
import { Refusal } from '../common/refusal.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database } from '../database/database.ts';
import { Dispatcher } from '../dispatch/dispatcher.service.ts';
import { Offers } from '../dispatch/offers.service.ts';
import { Endings } from '../orders/endings.service.ts';
import { OrderRecords } from '../orders/order-records.service.ts';
import { readSettings } from '../settings/settings.service.ts';
import { pings } from '../trails/trails.table.ts';
import { GroupCommit } from './group-commit.ts';
import { storePings, type GoodPing, type Heartbeat, type HeartbeatResult } from './store-pings.ts';

/** Small enough that a group never holds up an offer for long. */
const GROUP_ROWS = 100;
/** A fix this little ahead is clock noise and counts as taken now. */
const FUTURE_SLACK_MS = 5 * SECOND;
const OLDEST_MS = 365 * DAY;
/** For one partner in one process: three full queues. It is counted in memory, since this route is the busiest. */
const PINGS_A_MINUTE = 30_000;

/** Rounded, because a `real` column refuses a value as tiny as 1e-60 and would fail the whole group. */
const toHundredths = (value: number) => Math.round(value * 100) / 100;

function goodPings(batch: unknown[], gap: number, now: number): GoodPing[] {
  return batch.flatMap((raw) => {
    const { data } = ping.safeParse(raw);
    if (!data || !isGoodAccuracy(data.accuracyM)) return [];
    const at = data.recordedAt.getTime() + gap;
    if (at > now + FUTURE_SLACK_MS || at < now - OLDEST_MS) return [];
    return {
      id: data.id,
      lat: data.lat,
      lng: data.lng,
      accuracy: toHundredths(data.accuracyM),
      speed: data.speed == null ? null : toHundredths(data.speed),
      mocked: data.mocked ?? false,
      tag: data.orderId ?? null,
      at: new Date(Math.min(at, now)).toISOString(),
    };
  });
}

@Injectable()
export class Pings {
  private readonly commits: GroupCommit<Heartbeat, HeartbeatResult>;
  private window = { endsAt: 0, sent: new Map<string, number>() };

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly offers: Offers,
    private readonly dispatcher: Dispatcher,
    private readonly endings: Endings,
    private readonly orders: OrderRecords,
    scheduler: Scheduler,
  ) {
    this.commits = new GroupCommit(
      (heartbeats) => storePings(database.db, heartbeats, clock.now()),
      GROUP_ROWS,
      (heartbeat) => heartbeat.pings.length || 1,
      database.blocking,
    );
    scheduler.every('prune-pings', HOUR, async () => {
      const { trailDays } = await readSettings(database.db);
      await prune(database.db, pings, lt(pings.recordedAt, clock.after(-trailDays * DAY)));
    });
  }

  async receive(partner: PartnerCaller, body: z.output<typeof pingsBody>): Promise<PingsAnswer> {
    const now = this.clock.now();
    this.countAgainstLimit(partner.id, body.pings.length || 1, now.getTime());
    const good = goodPings(body.pings, clockGap(body.sentAt, now), now.getTime());
    const result = await this.commits.add({ session: partner.sessionId, pings: good });
    if (!result) throw new Refusal('unauthorized');
    const { orderId, version, online, replaced, hasOffer, missedOffer, mockedOn, lateOn } = result;

    // These come before the answer, so that after a crash the phone's retry brings them about.
    if (mockedOn)
      await this.database.transaction((tx) =>
        this.orders.flagMockedGps(tx, { orderId: mockedOn, partnerId: partner.id }),
      );
    for (const late of new Set(lateOn))
      await this.database.transaction((tx) => this.endings.topUp(tx, partner.id, late));
    if (missedOffer && !hasOffer && !replaced)
      await this.database.transaction((tx) => this.dispatcher.makeGoodMissed(tx, partner.id));

    const { kept, stored } = result;
    return {
      stored,
      duplicates: kept - stored,
      discarded: body.pings.length - kept,
      offer: (hasOffer || missedOffer) && !replaced ? await this.offers.deliver(partner.id) : null,
      order: orderId && version ? { id: orderId, version } : null,
      online,
      serverTime: this.clock.now().toISOString(),
    };
  }

  private countAgainstLimit(partnerId: string, count: number, now: number): void {
    if (now >= this.window.endsAt) this.window = { endsAt: now + MINUTE, sent: new Map() };
    const sent = (this.window.sent.get(partnerId) ?? 0) + count;
    if (sent > PINGS_A_MINUTE)
      throw new Refusal('too_many_requests', { retryAfterMs: this.window.endsAt - now });
    this.window.sent.set(partnerId, sent);
  }
}
