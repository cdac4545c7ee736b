import { id, type Page, type PageQuery } from '@partner/domain/contract/fields';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { invalid } from './refusal.ts';

type Key = [time: Date, tie: string | number];

/** Keyset paging by a time and a unique tie-breaker (a UUID or a number), so that a deep page costs the same. */
export class Pager {
  readonly where: SQL | undefined;
  readonly orderBy: SQL[];
  /** One more than a page, to learn whether another follows. */
  readonly limit: number;

  constructor(query: PageQuery, time: PgColumn, tie: PgColumn, { oldestFirst = false, size = 50 } = {}) {
    this.orderBy = [time, tie].map((column) => (oldestFirst ? asc(column) : desc(column)));
    this.limit = (query.limit ?? size) + 1;
    if (!query.cursor) return;
    const [, ms, last = ''] = /^(\d{1,13})_(.+)$/.exec(query.cursor) ?? [];
    const wellFormed = tie.dataType === 'number' ? /^\d{1,9}$/.test(last) : id.safeParse(last).success;
    if (!wellFormed) throw invalid({ cursor: 'invalid' });
    const beyond = oldestFirst ? sql`>` : sql`<`;
    this.where = sql`(${time}, ${tie}) ${beyond} (${new Date(Number(ms)).toISOString()}, ${last})`;
  }

  page<Row, Item>(rows: Row[], keyOf: (row: Row) => Key, view: (row: Row) => Item): Page<Item> {
    const shown = rows.slice(0, this.limit - 1);
    const last = rows.length === this.limit ? shown.at(-1) : undefined;
    const key = last && keyOf(last);
    return { items: shown.map(view), nextCursor: key ? `${key[0].getTime()}_${key[1]}` : null };
  }
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** A LIKE pattern in which the user's own % and _ stay text. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
