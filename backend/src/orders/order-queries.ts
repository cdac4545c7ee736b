import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { found } from '../common/refusal.ts';
import type { Db, Tx } from '../database/database.ts';
import { partners } from '../partners/partners.table.ts';
import { positions } from '../trails/trails.table.ts';
import type { Ride } from './order-views.ts';
import { assignments, orders, type AssignmentRow, type OrderRow } from './orders.table.ts';

const isWinner = sql`${assignments.outcome} is distinct from 'released'`;

const newestRideFirst = [desc(assignments.acceptedAt), desc(assignments.id)];

export const selectRides = (db: Db, where: SQL | undefined) =>
  db
    .select({ order: orders, assignment: assignments })
    .from(assignments)
    .innerJoin(orders, eq(orders.id, assignments.orderId))
    .where(where);

/** Orders with whoever carries or carried each, and where that partner is. */
export const selectOrders = (db: Db, where: SQL | undefined) =>
  db
    .select({ order: orders, assignment: assignments, partner: partners, position: positions })
    .from(orders)
    .leftJoin(assignments, and(eq(assignments.orderId, orders.id), isWinner))
    .leftJoin(partners, eq(partners.id, assignments.partnerId))
    .leftJoin(positions, eq(positions.partnerId, assignments.partnerId))
    .where(where);

export type OrderWithPartner = Awaited<ReturnType<typeof selectOrders>>[number];

const turnsOf = (partnerId: string, orderId: string) =>
  and(eq(assignments.orderId, orderId), eq(assignments.partnerId, partnerId));

export async function rideOf(db: Db, partnerId: string, orderId: string): Promise<Ride> {
  return found(await selectRides(db, turnsOf(partnerId, orderId)).orderBy(...newestRideFirst));
}

/** Every change to an order or its assignments is made under this lock. */
export async function lockOrder(tx: Tx, id: string): Promise<OrderRow> {
  return found(await tx.select().from(orders).where(eq(orders.id, id)).for('no key update'));
}

// The assignment is read by a second statement: a join would keep its snapshot from before the wait for the lock.
export async function lockRide(tx: Tx, partnerId: string, orderId: string): Promise<Ride> {
  const order = await lockOrder(tx, orderId);
  const turns = await tx
    .select()
    .from(assignments)
    .where(turnsOf(partnerId, orderId))
    .orderBy(...newestRideFirst);
  return { order, assignment: found(turns) };
}

export async function lockWithWinner(
  tx: Tx,
  id: string,
): Promise<{ order: OrderRow; assignment: AssignmentRow | null }> {
  const order = await lockOrder(tx, id);
  const [assignment = null] = await tx
    .select()
    .from(assignments)
    .where(and(eq(assignments.orderId, id), isWinner));
  return { order, assignment };
}
