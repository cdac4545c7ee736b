import { Injectable, type StreamableFile } from '@nestjs/common';
import type { StatementQuery, StatementRow, StatementTotals } from '@partner/domain/contract/earnings';
import type { Page } from '@partner/domain/contract/fields';
import { STATEMENT_FIGURES } from '@partner/domain/rules/statement';
import { indiaWeek, shiftDay, type Day } from '@partner/domain/rules/time';
import { and, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Pager } from '../common/paging.ts';
import { Database, rowsOf } from '../database/database.ts';
import { partners } from '../partners/partners.table.ts';
import { Audit } from '../staff/audit.service.ts';
import { csvFile, csvLines } from './csv.ts';
import { giveWay } from '../database/give-way.ts';
import { partnerMatches } from '../partners/partner-search.ts';

const ROWS_PER_STEP = 100;

const FIGURES = STATEMENT_FIGURES.map(({ name }) => name);

const sum = (filter: SQL) => sql`coalesce(sum(amount) filter (where ${filter}), 0)::float8`;

const balanceBefore = (week: Day) => sql`(
  select coalesce((
    select balance_after from ledger where partner_id = partners.id and week_start < ${week}
    order by week_start desc, line desc limit 1), 0)::float8 as balance)`;

/** Opening and closing come from the recorded balances and the rest from the amounts, so each checks the other. */
@Injectable()
export class Statement {
  constructor(
    private readonly audit: Audit,
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** Every partner with a balance or an entry in the week, longest-serving first. */
  async page(query: StatementQuery): Promise<Page<StatementRow>> {
    const week = this.weekOf(query);
    const pager = new Pager(query, partners.createdAt, partners.id, { oldestFirst: true });
    const rows = await rowsOf<Omit<StatementRow, 'reconciles'> & { joinedMs: number }>(
      this.database.db,
      sql`
        select partners.id as "partnerId", name, phone, opening.balance as opening, closing.balance as closing,
          deliveries, "basePay", incentives, adjustments, payouts, refunds,
          (extract(epoch from partners.created_at) * 1000)::float8 as "joinedMs"
        from partners,
          lateral ${balanceBefore(week)} opening,
          lateral ${balanceBefore(shiftDay(week, 7))} closing,
          lateral (
            select count(*) as entries, count(*) filter (where completes_delivery)::int as deliveries,
              ${sum(sql`type = 'delivery'`)} as "basePay",
              ${sum(sql`type = 'incentive'`)} as incentives,
              ${sum(sql`type = 'adjustment'`)} as adjustments,
              abs(${sum(sql`type = 'withdrawal' and amount < 0`)}) as payouts,
              ${sum(sql`type = 'withdrawal' and amount > 0`)} as refunds
            from ledger where partner_id = partners.id and week_start = ${week}) week
        where ${and(sql`(entries > 0 or opening.balance <> 0)`, pager.where, partnerMatches(query.search))}
        order by ${sql.join(pager.orderBy, sql`, `)} limit ${pager.limit}`,
    );
    return pager.page(
      rows.map(({ joinedMs, ...row }) => ({ joinedMs, row })),
      ({ joinedMs, row }) => [new Date(joinedMs), row.partnerId],
      ({ row }) => ({
        ...row,
        reconciles:
          row.opening + row.basePay + row.incentives + row.adjustments - row.payouts + row.refunds ===
          row.closing,
      }),
    );
  }

  async totals(query: StatementQuery): Promise<StatementTotals> {
    const weekStart = this.weekOf(query);
    const zeros = Object.fromEntries(FIGURES.map((figure) => [figure, 0]));
    const totals = { weekStart, partners: 0, unreconciled: 0, ...zeros } as StatementTotals;
    for await (const rows of this.steps(weekStart)) {
      for (const row of rows) {
        totals.partners += 1;
        if (!row.reconciles) totals.unreconciled += 1;
        for (const figure of FIGURES) totals[figure] += row[figure];
      }
    }
    return totals;
  }

  async file(staff: { username: string }, query: StatementQuery): Promise<StreamableFile> {
    const week = this.weekOf(query);
    await this.audit.record(this.database.db, staff, 'statement.download', null, { week });
    const cells = (row: StatementRow) => [
      row.name,
      row.phone.replace(/^\+91/, ''),
      String(row.deliveries),
      ...FIGURES.map((figure) => row[figure]),
      row.reconciles ? 'yes' : 'no',
    ];
    const lines: string[] = [];
    for await (const rows of this.steps(week)) lines.push(csvLines(rows.map(cells)));
    const header = [
      'Partner',
      'Phone',
      'Deliveries',
      ...STATEMENT_FIGURES.map(({ label }) => label),
      'Reconciles',
    ];
    return csvFile(`statement-${week}`, header, lines);
  }

  private weekOf(query: StatementQuery): Day {
    return query.week ?? indiaWeek(this.clock.now());
  }

  private async *steps(week: Day): AsyncGenerator<StatementRow[]> {
    let cursor: string | undefined;
    do {
      if (cursor) await giveWay();
      const page = await this.page({ week, cursor, limit: ROWS_PER_STEP });
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
