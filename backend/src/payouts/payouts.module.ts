import { Module } from '@nestjs/common';
import { EarningsModule } from '../earnings/earnings.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { AccountVault } from './account-vault.ts';
import { AdjustmentsController } from './adjustments.controller.ts';
import { BatchFiles } from './batch-files.service.ts';
import { BatchesController } from './batches.controller.ts';
import { Batches } from './batches.service.ts';
import { PayoutMethods } from './methods.service.ts';
import { MoneyClosing } from './money-closing.service.ts';
import { PayoutBook } from './payout-book.service.ts';
import { PayoutDeskController } from './payout-desk.controller.ts';
import { PayoutDesk } from './payout-desk.service.ts';
import { PayoutsController } from './payouts.controller.ts';
import { Settlement } from './settlement.service.ts';
import { Withdrawals } from './withdrawals.service.ts';

@Module({
  imports: [EarningsModule, PartnersModule, StaffModule],
  controllers: [AdjustmentsController, BatchesController, PayoutDeskController, PayoutsController],
  providers: [
    AccountVault,
    Batches,
    BatchFiles,
    MoneyClosing,
    PayoutBook,
    PayoutDesk,
    PayoutMethods,
    Settlement,
    Withdrawals,
  ],
  exports: [MoneyClosing],
})
export class PayoutsModule {}
