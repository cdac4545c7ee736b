import type { IsoTime } from './fields.ts';

/** Each is also the `code` of the 409 with which deletion is refused. */
export type DeletionBlocker = 'order_in_progress' | 'balance_unpaid' | 'payout_in_progress';

/** `GET /partner/deletion` */
export interface DeletionCheck {
  blockers: DeletionBlocker[];
  balance: number;
  erasureDays: number;
}

export interface AccountClosed {
  closedAt: IsoTime;
  eraseAfter: IsoTime;
}
