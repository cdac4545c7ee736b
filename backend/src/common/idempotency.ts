import { createParamDecorator, HttpStatus, Injectable } from '@nestjs/common';
import { DAY, HOUR } from '@partner/domain/rules/time';
import { and, eq, lt } from 'drizzle-orm';
import { Database, only, type Tx } from '../database/database.ts';
import { requestOf, type CallerRequest } from './access.ts';
import { Clock } from './clock.ts';
import { idempotencyKeys } from './idempotency.table.ts';
import { prune } from './prune.ts';
import { invalid } from './refusal.ts';
import { Scheduler } from './scheduler.ts';

const KEPT_MS = 30 * DAY;
const MAX_KEY_LENGTH = 200;

/** Names one action across its retries; null when the client sent no key. */
export type Attempt = { caller: string; route: string; key: string } | null;

export interface Outcome {
  status: number;
  recordId: string;
}

export function attemptOf(request: CallerRequest): Attempt {
  const key = request.get('idempotency-key');
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) throw invalid({ 'Idempotency-Key': 'too_long' });
  return { caller: request.caller?.id ?? 'public', route: `${request.method} ${request.path}`, key };
}

export const Idempotent = createParamDecorator((_: unknown, context) => attemptOf(requestOf(context)));

@Injectable()
export class Idempotency {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    scheduler: Scheduler,
  ) {
    scheduler.every('prune-idempotency-keys', HOUR, () =>
      prune(database.db, idempotencyKeys, lt(idempotencyKeys.createdAt, clock.after(-KEPT_MS))),
    );
  }

  /** Runs `work` in a transaction, once for an attempt, and gives the id of the record that it touched. */
  async once(attempt: Attempt, work: (tx: Tx) => Promise<string>): Promise<string> {
    const outcome = await this.outcomeOf(attempt, async (tx) => ({
      status: HttpStatus.OK,
      recordId: await work(tx),
    }));
    return outcome.recordId;
  }

  /** For work that can change something and still be refused, as a wrong code does. */
  outcomeOf(attempt: Attempt, work: (tx: Tx) => Promise<Outcome>): Promise<Outcome> {
    if (!attempt) return this.database.transaction(work);
    const { caller, route, key, status, recordId } = idempotencyKeys;
    const thisAttempt = and(eq(caller, attempt.caller), eq(route, attempt.route), eq(key, attempt.key));
    return this.database.transaction(async (tx) => {
      // A parallel retry waits here until the first commits or rolls back.
      const claimed = await tx
        .insert(idempotencyKeys)
        .values({ ...attempt, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning({ key });
      if (claimed.length === 0)
        return only(await tx.select({ status, recordId }).from(idempotencyKeys).where(thisAttempt));
      const outcome = await work(tx);
      await tx.update(idempotencyKeys).set(outcome).where(thisAttempt);
      return outcome;
    });
  }
}
