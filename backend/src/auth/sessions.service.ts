import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Tokens } from '@partner/domain/contract/auth';
import { DAY, HOUR, MINUTE } from '@partner/domain/rules/time';
import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PartnerCaller, SessionCheck, StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Keys } from '../common/keys.ts';
import { prune } from '../common/prune.ts';
import { Refusal } from '../common/refusal.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { staffAccounts } from '../staff/staff.table.ts';
import { AccessTokens } from './access-tokens.service.ts';
import { sessions } from './sessions.table.ts';

const PARTNER_TOKEN_MS = 15 * MINUTE;
const STAFF_TOKEN_MS = 12 * HOUR;
export const REPLACED_GRACE_MS = DAY;

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly keys: Keys,
    private readonly tokens: AccessTokens,
    private readonly realtime: Realtime,
    scheduler: Scheduler,
  ) {
    scheduler.every('prune-sessions', HOUR, () => {
      const replaced = lt(sessions.replacedAt, clock.after(-REPLACED_GRACE_MS));
      const staffExpired = lt(sessions.createdAt, clock.after(-STAFF_TOKEN_MS));
      return prune(
        database.db,
        sessions,
        sql`${replaced} or (${sessions.staffId} is not null and ${staffExpired})`,
      );
    });
  }

  /** Replaces the partner's other phone. The caller holds the partner's row lock. */
  async openForPartner(tx: Tx, partnerId: string): Promise<Tokens> {
    const now = this.clock.now();
    const replaced = await tx
      .update(sessions)
      .set({ replacedAt: now })
      .where(and(eq(sessions.partnerId, partnerId), isNull(sessions.replacedAt)))
      .returning();
    for (const { id } of replaced) this.realtime.disconnect(tx, id);
    const refreshToken = randomBytes(32).toString('base64url');
    const refreshHash = this.keys.hash('refresh-token', refreshToken);
    const { id } = only(
      await tx.insert(sessions).values({ partnerId, refreshHash, createdAt: now }).returning(),
    );
    return this.partnerTokens(partnerId, id, refreshToken);
  }

  async openForStaff(tx: Tx, staffId: string): Promise<string> {
    const { id } = only(
      await tx.insert(sessions).values({ staffId, createdAt: this.clock.now() }).returning(),
    );
    return this.tokens.sign({ kind: 'staff', id: staffId, sessionId: id }, STAFF_TOKEN_MS);
  }

  /** The refresh token stays the same, so a lost reply can never sign anyone out. */
  async refresh(refreshToken: string): Promise<Tokens> {
    const session = await this.usable(
      eq(sessions.refreshHash, this.keys.hash('refresh-token', refreshToken)),
      'queued',
    );
    return this.partnerTokens(session.partnerId, session.id, refreshToken);
  }

  async identify(token: string, check: SessionCheck = 'current'): Promise<PartnerCaller | StaffCaller> {
    const { kind, id, sessionId } = this.tokens.read(token);
    if (kind === 'partner') {
      if (check !== 'handler') await this.usable(eq(sessions.id, sessionId), check);
      return { kind, id, sessionId };
    }
    const [account] = await this.database.db
      .select({ username: staffAccounts.username, role: staffAccounts.role })
      .from(sessions)
      .innerJoin(staffAccounts, eq(staffAccounts.id, sessions.staffId))
      .where(and(eq(sessions.id, sessionId), eq(staffAccounts.disabled, false)));
    if (!account) throw new Refusal('unauthorized');
    return { kind, id, sessionId, ...account };
  }

  /** Ends one session, or all of one owner's, and drops their sockets. */
  async end(tx: Tx, by: 'id' | 'partnerId' | 'staffId', value: string): Promise<void> {
    const ended = await tx.delete(sessions).where(eq(sessions[by], value)).returning();
    for (const { id } of ended) this.realtime.disconnect(tx, id);
  }

  private async usable(which: SQL, check: SessionCheck) {
    const { id, partnerId, replacedAt } = sessions;
    const [session] = await this.database.db
      .select({ id, partnerId, replacedAt })
      .from(sessions)
      .where(which);
    if (!session?.partnerId) throw new Refusal('unauthorized');
    if (
      session.replacedAt &&
      (check === 'current' || session.replacedAt < this.clock.after(-REPLACED_GRACE_MS))
    ) {
      throw new Refusal('session_replaced');
    }
    return { id: session.id, partnerId: session.partnerId };
  }

  private partnerTokens(partnerId: string, sessionId: string, refreshToken: string): Tokens {
    const token = this.tokens.sign({ kind: 'partner', id: partnerId, sessionId }, PARTNER_TOKEN_MS);
    return { token, refreshToken, partnerId };
  }
}
