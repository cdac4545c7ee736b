import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { DutyController } from './duty.controller.ts';
import { DutyGateway } from './duty.gateway.ts';
import { Pings } from './pings.service.ts';
import { Presence } from './presence.service.ts';

@Module({
  imports: [AuthModule, DispatchModule, OrdersModule, PartnersModule],
  controllers: [DutyController],
  providers: [DutyGateway, Pings, Presence],
})
export class DutyModule {}
