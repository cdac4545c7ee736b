import { Module } from '@nestjs/common';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { Adjustments } from './adjustments.service.ts';
import { EarningsController } from './earnings.controller.ts';
import { EarningsReader } from './earnings.service.ts';
import { Ledger } from './ledger.service.ts';
import { StatementController } from './statement.controller.ts';
import { Statement } from './statement.service.ts';

@Module({
  imports: [PartnersModule, StaffModule],
  controllers: [EarningsController, StatementController],
  providers: [Adjustments, EarningsReader, Ledger, Statement],
  exports: [Adjustments, EarningsReader, Ledger],
})
export class EarningsModule {}
