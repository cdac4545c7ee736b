import { Injectable } from '@nestjs/common';
import { inCountedHours } from '@partner/domain/rules/incentives';
import { and, eq, gt, inArray, isNull, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import type { Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { incentiveProgress, incentives, type IncentiveRow } from './incentives.table.ts';

/** Counts a delivery, and credits a bonus, in the transaction that confirms the delivery. */
@Injectable()
export class IncentiveProgress {
  constructor(
    private readonly ledger: Ledger,
    clock: Clock,
    events: DomainEvents,
  ) {
    events.on('deliveryConfirmed', ({ tx, partnerId, tappedAt }) =>
      this.count(tx, [partnerId], tappedAt, clock.now()),
    );
  }

  /** The time of the tap decides which schemes count, so a delivery made without signal loses nothing. */
  async count(tx: Tx, partnerIds: string[], tappedAt: Date, confirmedAt: Date): Promise<void> {
    const running = await tx
      .select()
      .from(incentives)
      .where(and(lte(incentives.startsAt, tappedAt), gt(incentives.endsAt, tappedAt)));
    for (const scheme of running) {
      if (!inCountedHours(scheme.windows, tappedAt)) continue;
      const rows = await tx
        .insert(incentiveProgress)
        .values(partnerIds.map((partnerId) => ({ incentiveId: scheme.id, partnerId, progress: 1 })))
        .onConflictDoUpdate({
          target: [incentiveProgress.incentiveId, incentiveProgress.partnerId],
          set: { progress: sql`${incentiveProgress.progress} + 1` },
          setWhere: isNull(incentiveProgress.achievedAt),
        })
        .returning();
      const achievers = rows
        .filter(({ progress }) => progress >= scheme.target)
        .map(({ partnerId }) => partnerId);
      if (achievers.length > 0) await this.credit(tx, scheme, achievers, confirmedAt);
    }
  }

  private async credit(tx: Tx, scheme: IncentiveRow, partnerIds: string[], at: Date): Promise<void> {
    await tx
      .update(incentiveProgress)
      .set({ achievedAt: at })
      .where(
        and(eq(incentiveProgress.incentiveId, scheme.id), inArray(incentiveProgress.partnerId, partnerIds)),
      );
    const bonuses = partnerIds.map((partnerId) => ({
      partnerId,
      type: 'incentive' as const,
      amount: scheme.bonus,
      source: `incentive:${scheme.id}:${partnerId}`,
      reason: scheme.title,
    }));
    await this.ledger.postEach(tx, bonuses, at);
  }
}
