import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { PayoutsModule } from '../payouts/payouts.module.ts';
import { Closing } from './closing.service.ts';
import { DeletionController } from './deletion.controller.ts';
import { Erasure } from './erasure.service.ts';

@Module({
  imports: [AccountsModule, AuthModule, PartnersModule, PayoutsModule],
  controllers: [DeletionController],
  providers: [Closing, Erasure],
})
export class DeletionModule {}
