import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { DeletionModule } from './deletion/deletion.module.ts';
import { DeskModule } from './desk/desk.module.ts';
import { DocumentsModule } from './documents/documents.module.ts';
import { DutyModule } from './duty/duty.module.ts';
import { EarningsModule } from './earnings/earnings.module.ts';
import { IncentivesModule } from './incentives/incentives.module.ts';
import { PayoutsModule } from './payouts/payouts.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { SettingsModule } from './settings/settings.module.ts';
import { SupportModule } from './support/support.module.ts';
import { TrackingModule } from './tracking/tracking.module.ts';

@Module({
  imports: [
    // First, because the first gateway's options make the socket server.
    RealtimeModule,
    AuthModule,
    // Routes are tried in turn, so the busiest come early.
    DutyModule,
    TrackingModule,
    AccountsModule,
    DocumentsModule,
    SettingsModule,
    DeskModule,
    EarningsModule,
    IncentivesModule,
    PayoutsModule,
    SupportModule,
    DeletionModule,
  ],
})
export class AppModule {}
