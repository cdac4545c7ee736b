import { Injectable, type StreamableFile } from '@nestjs/common';
import type { MethodKind } from '@partner/domain/rules/payout-methods';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Database } from '../database/database.ts';
import { csvFile, csvLines, type CsvRow } from '../earnings/csv.ts';
import { giveWay } from '../database/give-way.ts';
import { partners } from '../partners/partners.table.ts';
import { Audit } from '../staff/audit.service.ts';
import { AccountVault } from './account-vault.ts';
import { Batches } from './batches.service.ts';
import { isHeld, payoutCode } from './payout-view.ts';
import { payouts, type PayoutRow } from './payouts.table.ts';

const ROWS_PER_STEP = 200;
const NARRATION = 'Delivery earnings';

const DESTINATION_HEADERS: Record<MethodKind, string[]> = {
  upi: ['UPI ID'],
  bank: ['Account', 'IFSC'],
  wallet: ['Wallet number', 'Wallet'],
};

const destinationCells = ({ kind, details }: PayoutRow, account: string | null): CsvRow =>
  ({
    upi: [details.upiId],
    bank: [account, details.ifsc],
    wallet: [details.walletPhone?.slice(-10) ?? null, details.walletProvider],
  })[kind];

type Line = { payout: PayoutRow; name: string | null };

interface Layout {
  name: string;
  where?: SQL;
  account(payout: PayoutRow): string | null;
  lastHeaders: string[];
  lastCells(payout: PayoutRow): CsvRow;
}

@Injectable()
export class BatchFiles {
  constructor(
    private readonly audit: Audit,
    private readonly batches: Batches,
    private readonly database: Database,
    private readonly vault: AccountVault,
  ) {}

  /** For the bank. It leaves out what is paid, refunded or held, so a later download cannot send those again. */
  payments(staff: StaffCaller, id: string): Promise<StreamableFile> {
    return this.file(staff, id, {
      name: 'payments',
      where: and(eq(payouts.status, 'processing'), not(isHeld)),
      account: (payout) => this.vault.open(payout),
      lastHeaders: ['Narration'],
      lastCells: () => [NARRATION],
    });
  }

  /** For the books: every payout with its outcome, and no full account number. */
  record(staff: StaffCaller, id: string): Promise<StreamableFile> {
    return this.file(staff, id, {
      name: 'record',
      account: (payout) => payout.details.accountNumberMasked,
      lastHeaders: ['Status', 'Bank reference', 'Reason'],
      lastCells: (payout) => [payout.status, payout.reference, payout.failReason],
    });
  }

  private async file(staff: StaffCaller, id: string, layout: Layout): Promise<StreamableFile> {
    const { db } = this.database;
    const { kind, number } = await this.batches.get(id);
    await this.audit.record(db, staff, 'batch.download', id, { file: layout.name });
    const rowsAfter = (last: number) =>
      db
        .select({ payout: payouts, name: partners.name })
        .from(payouts)
        .innerJoin(partners, eq(partners.id, payouts.partnerId))
        .where(and(eq(payouts.batchId, id), layout.where, gt(payouts.number, last)))
        .orderBy(payouts.number)
        .limit(ROWS_PER_STEP);
    const cells = ({ payout, name }: Line): CsvRow => [
      payout.details.holderName ?? name,
      ...destinationCells(payout, layout.account(payout)),
      payout.amount,
      payoutCode(payout),
      ...layout.lastCells(payout),
    ];
    const lines: string[] = [];
    for (let last: number | undefined = 0; last !== undefined;) {
      await giveWay();
      const rows: Line[] = await rowsAfter(last);
      lines.push(csvLines(rows.map(cells)));
      last = rows[ROWS_PER_STEP - 1]?.payout.number;
    }
    const header = ['Name', ...DESTINATION_HEADERS[kind], 'Amount', 'Reference', ...layout.lastHeaders];
    return csvFile(`batch-${number}-${kind}-${layout.name}`, header, lines);
  }
}
