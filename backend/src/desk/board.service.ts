import { Injectable } from '@nestjs/common';
import type {
  DeskOffer,
  DeskOrder,
  DeskOrderDetail,
  deskOrdersQuery,
  LivePartner,
  OrderEvent,
  Seller,
  TrailPing,
} from '@partner/domain/contract/desk';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import { compact } from '@partner/domain/rules/digits';
import { parseContactPhone } from '@partner/domain/rules/phone';
import { FRESH_FIX_MS } from '@partner/domain/rules/pings';
import { and, desc, eq, ilike, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { Clock } from '../common/clock.ts';
import { containing, Pager } from '../common/paging.ts';
import { found } from '../common/refusal.ts';
import { Database, only, rowsOf } from '../database/database.ts';
import { offers } from '../dispatch/offers.table.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { selectOrders } from '../orders/order-queries.ts';
import { orderEvents, orders } from '../orders/orders.table.ts';
import { partners } from '../partners/partners.table.ts';
import { trailOf } from '../trails/trails.ts';
import { Attention } from './attention.service.ts';
import { deskOrder, deskPartner } from './desk-views.ts';
import { sellers } from './sellers.table.ts';

type OrdersQuery = z.output<typeof deskOrdersQuery>;

/** An order that waits for hours is offered again and again; its page shows the latest. */
const OFFERS_SHOWN = 200;

function withStatus(status: OrdersQuery['status']): SQL | undefined {
  if (status === 'open') return isNull(orders.endedAt);
  if (status === 'active') return and(isNull(orders.endedAt), ne(orders.status, 'offered'));
  return status && eq(orders.status, status);
}

function matching(search: string): SQL {
  const phone = parseContactPhone(search);
  if (phone.ok) return eq(orders.customerPhone, phone.value);
  const number = /^#?(?:mld)?(\d{1,9})$/i.exec(compact(search))?.[1];
  return number ? eq(orders.number, Number(number)) : sql`false`;
}

/** What the console reads about orders and the partners on the road. */
@Injectable()
export class Board {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: OrderCodes,
    private readonly attention: Attention,
  ) {}

  async orders({ status, search, ...query }: OrdersQuery): Promise<Page<DeskOrder>> {
    const pager = new Pager(query, orders.createdAt, orders.number);
    const rows = await selectOrders(
      this.database.db,
      and(withStatus(status), search ? matching(search) : undefined, pager.where),
    )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, ({ order }) => [order.createdAt, order.number], deskOrder);
  }

  async order(id: string, origin: string): Promise<DeskOrderDetail> {
    const row = found(await selectOrders(this.database.db, eq(orders.id, id)));
    const made = await this.offersOf(id);
    return {
      ...deskOrder(row),
      pickupCode: this.codes.code(row.order, 'picked_up'),
      trackingToken: this.codes.token(id, 'track'),
      trackingUrl: this.codes.url(origin, id, 'track'),
      sellerUrl: this.codes.url(origin, id, 'slip'),
      offerExpiresAt: made.findLast(({ state }) => state === 'pending')?.expiresAt ?? null,
      partner: deskPartner(row, this.clock.now()),
      offers: made,
      events: await this.eventsOf(id),
      attention: await this.attention.list(id),
    };
  }

  async trail(id: string, query: PageQuery): Promise<Page<TrailPing>> {
    const { db } = this.database;
    found(await db.select({ id: orders.id }).from(orders).where(eq(orders.id, id)));
    return trailOf(db, id, query);
  }

  async livePartners(): Promise<LivePartner[]> {
    const freshSince = this.clock.after(-FRESH_FIX_MS).toISOString();
    const query = sql`
      select json_agg(json_build_array(p.id, p.name, f.lat, f.lng, (extract(epoch from f.fix_at) * 1000)::bigint,
        case when f.fix_at < ${freshSince} then 'stale' when a.id is null then 'idle' else 'busy' end)) as live
      from partners p join positions f on f.partner_id = p.id
      left join assignments a on a.partner_id = p.id and a.ended_at is null
      where f.fix_at is not null and (p.online or a.id is not null)`;
    type Row = [string, string | null, number, number, number, LivePartner['state']];
    const { live } = only(await rowsOf<{ live: Row[] | null }>(this.database.db, query));
    return (live ?? []).map(([id, name, lat, lng, at, state]) => ({
      id,
      name,
      lat,
      lng,
      recordedAt: new Date(at).toISOString(),
      state,
    }));
  }

  async sellers(search?: string | null): Promise<Seller[]> {
    const rows = await this.database.db
      .select()
      .from(sellers)
      .where(search ? ilike(sellers.sellerName, containing(search)) : undefined)
      .orderBy(desc(sellers.usedAt))
      .limit(20);
    return rows.map(({ usedAt: _usedAt, ...seller }) => seller);
  }

  private async offersOf(orderId: string): Promise<DeskOffer[]> {
    const rows = await this.database.db
      .select({ offer: offers, partnerName: partners.name })
      .from(offers)
      .innerJoin(partners, eq(partners.id, offers.partnerId))
      .where(eq(offers.orderId, orderId))
      .orderBy(desc(offers.sentAt), desc(offers.pickupDistanceM))
      .limit(OFFERS_SHOWN);
    return rows.reverse().map(({ offer, partnerName }) => ({
      id: offer.id,
      partnerId: offer.partnerId,
      partnerName,
      state: offer.state,
      closedReason: offer.closedReason,
      pickupDistanceM: offer.pickupDistanceM,
      sentAt: offer.sentAt.toISOString(),
      seenAt: offer.seenAt?.toISOString() ?? null,
      expiresAt: offer.expiresAt.toISOString(),
    }));
  }

  private async eventsOf(orderId: string): Promise<OrderEvent[]> {
    const rows = await this.database.db
      .select({ event: orderEvents, partnerName: partners.name })
      .from(orderEvents)
      .leftJoin(partners, eq(partners.id, orderEvents.partnerId))
      .where(eq(orderEvents.orderId, orderId))
      .orderBy(orderEvents.id);
    return rows.map(({ event, partnerName }) => ({
      ...event.detail,
      id: String(event.id),
      kind: event.kind,
      by: event.staffName ?? partnerName,
      occurredAt: event.occurredAt.toISOString(),
      receivedAt: event.receivedAt.toISOString(),
    }));
  }
}
