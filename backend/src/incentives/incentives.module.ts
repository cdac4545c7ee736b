import { Module } from '@nestjs/common';
import { EarningsModule } from '../earnings/earnings.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { IncentiveProgress } from './incentive-progress.service.ts';
import { IncentivesController } from './incentives.controller.ts';
import { Incentives } from './incentives.service.ts';

@Module({
  imports: [EarningsModule, PartnersModule, StaffModule],
  controllers: [IncentivesController],
  providers: [IncentiveProgress, Incentives],
})
export class IncentivesModule {}
