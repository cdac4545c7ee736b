import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import type {
  Incentive,
  IncentiveScheme,
  IncentivesQuery,
  NewIncentive,
} from '@partner/domain/contract/incentives';
import { DAY } from '@partner/domain/rules/time';
import { and, eq, gt, isNotNull, lt, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Pager } from '../common/paging.ts';
import { found, invalid, Refusal } from '../common/refusal.ts';
import { Database, only } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { incentiveProgress, incentives, type IncentiveRow } from './incentives.table.ts';

const SHOWN_AHEAD_MS = 7 * DAY;

const endKey = ({ scheme }: { scheme: IncentiveRow }): [Date, string] => [scheme.endsAt, scheme.id];

/** A scheme is a promise, so its terms cannot be edited; it can only end early. */
@Injectable()
export class Incentives {
  constructor(
    private readonly audit: Audit,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly partners: Partners,
    private readonly realtime: Realtime,
  ) {}

  /** Latest end first, leaving out those that ended before the partner joined. */
  async forPartner(partnerId: string, query: IncentivesQuery): Promise<Page<Incentive>> {
    const { db } = this.database;
    const since = query.current ? this.clock.now() : (await this.partners.get(db, partnerId)).createdAt;
    const pager = new Pager(query, incentives.endsAt, incentives.id);
    const rows = await db
      .select({ scheme: incentives, mine: incentiveProgress })
      .from(incentives)
      .leftJoin(
        incentiveProgress,
        and(eq(incentiveProgress.incentiveId, incentives.id), eq(incentiveProgress.partnerId, partnerId)),
      )
      .where(
        and(
          gt(incentives.endsAt, since),
          lt(incentives.startsAt, this.clock.after(SHOWN_AHEAD_MS)),
          pager.where,
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, endKey, ({ scheme, mine }) => ({
      ...this.terms(scheme),
      progress: mine?.progress ?? 0,
      achievedAt: mine?.achievedAt?.toISOString() ?? null,
    }));
  }

  async forStaff(query: PageQuery, where?: SQL): Promise<Page<IncentiveScheme>> {
    const { db } = this.database;
    const pager = new Pager(query, incentives.endsAt, incentives.id, { size: 20 });
    const takingPart = eq(incentiveProgress.incentiveId, incentives.id);
    const rows = await db
      .select({
        scheme: incentives,
        started: db.$count(incentiveProgress, takingPart),
        achieved: db.$count(incentiveProgress, and(takingPart, isNotNull(incentiveProgress.achievedAt))),
      })
      .from(incentives)
      .where(and(where, pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, endKey, ({ scheme, ...counts }) => ({ ...this.terms(scheme), ...counts }));
  }

  /** A start in the past becomes now, because earlier deliveries were not counted. */
  async create(attempt: Attempt, staff: StaffCaller, body: NewIncentive): Promise<IncentiveScheme> {
    const id = await this.idempotency.once(attempt, async (tx) => {
      const now = this.clock.now();
      const startsAt = body.startsAt > now ? body.startsAt : now;
      if (body.endsAt <= startsAt) throw invalid({ endsAt: 'ends_before_start' });
      const windows = body.rule === 'peak_hours' ? body.windows : [];
      const scheme = only(
        await tx
          .insert(incentives)
          .values({ ...body, startsAt, windows })
          .returning(),
      );
      await this.audit.record(tx, staff, 'incentive.create', scheme.id, {
        target: body.target,
        bonus: body.bonus,
      });
      this.realtime.toStaff(tx, 'payouts');
      return scheme.id;
    });
    return found((await this.forStaff({}, eq(incentives.id, id))).items);
  }

  /** One that has not started is deleted. Deliveries tapped before the end still count when they arrive. */
  async end(attempt: Attempt, staff: StaffCaller, id: string): Promise<void> {
    await this.idempotency.once(attempt, async (tx) => {
      const thisOne = eq(incentives.id, id);
      const { state } = this.terms(found(await tx.select().from(incentives).where(thisOne).for('update')));
      if (state === 'ended') throw new Refusal('incentive_ended');
      if (state === 'upcoming') await tx.delete(incentives).where(thisOne);
      else await tx.update(incentives).set({ endsAt: this.clock.now() }).where(thisOne);
      await this.audit.record(tx, staff, 'incentive.end', id, { state });
      this.realtime.toStaff(tx, 'payouts');
      return id;
    });
  }

  private terms(row: IncentiveRow) {
    const now = this.clock.now();
    const state: Incentive['state'] =
      now >= row.endsAt ? 'ended' : now >= row.startsAt ? 'active' : 'upcoming';
    return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString(), state };
  }
}
