import { Injectable } from '@nestjs/common';
import type {
  EarningEntry,
  Earnings,
  EarningsSummary,
  EntryType,
  LedgerLine,
  WeekQuery,
} from '@partner/domain/contract/earnings';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import { indiaDay, indiaWeek, mondayOf, shiftDay, type Day } from '@partner/domain/rules/time';
import { and, desc, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { invalid } from '../common/refusal.ts';
import { Database, type Db } from '../database/database.ts';
import { Ledger } from './ledger.service.ts';
import { ledger, type LedgerRow } from './ledger.table.ts';

const WEEK_PAGE = 500;
const LEDGER_PAGE = 20;

export const entryView = (row: LedgerRow): EarningEntry => ({
  id: row.id,
  partnerId: row.partnerId,
  type: row.type,
  amount: row.amount,
  orderId: row.orderId,
  orderCode: row.orderCode,
  payoutId: row.payoutId,
  reason: row.reason,
  weekStart: row.weekStart,
  createdAt: row.createdAt.toISOString(),
});

interface DaySum {
  day: Day;
  type: EntryType;
  amount: number;
  deliveries: number;
}

const total = (sums: DaySum[], figure: 'amount' | 'deliveries' = 'amount') =>
  sums.reduce((sum, row) => sum + row[figure], 0);

const earnings = (sums: DaySum[]) => sums.filter(({ type }) => type !== 'withdrawal');

function dayEarnings(sums: DaySum[], day: Day) {
  const ofDay = earnings(sums).filter((row) => row.day === day);
  return { day, earned: total(ofDay), deliveries: total(ofDay, 'deliveries') };
}

/** Reads one week's lines and the last line only, so a long history costs nothing. */
@Injectable()
export class EarningsReader {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly ledger: Ledger,
  ) {}

  async week(partnerId: string, query: WeekQuery): Promise<Earnings> {
    const weekStart = query.week ?? indiaWeek(this.clock.now());
    const { balance, sums, inWeek } = await this.sums(this.database.db, partnerId, weekStart);
    const { items, nextCursor } = await this.lines(inWeek, { limit: WEEK_PAGE, ...query });
    const ofType = (type: EntryType) => total(sums.filter((row) => row.type === type));
    return {
      weekStart,
      basePay: ofType('delivery'),
      incentives: ofType('incentive'),
      adjustments: ofType('adjustment'),
      earned: total(earnings(sums)),
      withdrawn: 0 - ofType('withdrawal'),
      balance,
      days: Array.from({ length: 7 }, (_, index) => dayEarnings(sums, shiftDay(weekStart, index))),
      entries: items.map(entryView),
      nextCursor,
    };
  }

  async summary(db: Db, partnerId: string): Promise<EarningsSummary> {
    const day = indiaDay(this.clock.now());
    const { balance, sums } = await this.sums(db, partnerId, mondayOf(day));
    const today = dayEarnings(sums, day);
    return {
      day,
      earnedToday: today.earned,
      deliveriesToday: today.deliveries,
      earnedThisWeek: total(earnings(sums)),
      balance,
    };
  }

  async forStaff(partnerId: string, query: PageQuery): Promise<Page<LedgerLine>> {
    const page = await this.lines(eq(ledger.partnerId, partnerId), { limit: LEDGER_PAGE, ...query });
    const items = page.items.map((row) => ({
      ...entryView(row),
      balanceAfter: row.balanceAfter,
      author: row.author,
    }));
    return { ...page, items };
  }

  /** Lines are numbered, so the cursor is the last line shown. */
  private async lines(where: SQL | undefined, { cursor, limit }: { cursor?: string; limit: number }) {
    if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalid({ cursor: 'invalid' });
    const rows = await this.database.db
      .select()
      .from(ledger)
      .where(and(where, cursor ? lt(ledger.line, Number(cursor)) : undefined))
      .orderBy(desc(ledger.line))
      .limit(limit + 1);
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.line) : null };
  }

  private async sums(db: Db, partnerId: string, weekStart: Day) {
    const last = await this.ledger.lastLine(db, partnerId);
    const inWeek = and(
      eq(ledger.partnerId, partnerId),
      eq(ledger.weekStart, weekStart),
      lte(ledger.line, last.line),
    );
    const day = sql<Day>`to_char(${ledger.createdAt} at time zone interval '05:30', 'YYYY-MM-DD')`;
    const sums: DaySum[] = await db
      .select({
        day,
        type: ledger.type,
        amount: sql`sum(${ledger.amount})`.mapWith(Number),
        deliveries: sql`count(*) filter (where ${ledger.completesDelivery})`.mapWith(Number),
      })
      .from(ledger)
      .where(inWeek)
      .groupBy(day, ledger.type);
    return { balance: last.balanceAfter, sums, inWeek };
  }
}
