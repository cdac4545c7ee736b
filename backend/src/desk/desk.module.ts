import { Module } from '@nestjs/common';
import { EarningsModule } from '../earnings/earnings.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { Attention } from './attention.service.ts';
import { Board } from './board.service.ts';
import { CustomerCodes } from './customer-codes.service.ts';
import { DeskController } from './desk.controller.ts';
import { InterventionsController } from './interventions.controller.ts';
import { Interventions } from './interventions.service.ts';
import { OrderEntry } from './order-entry.service.ts';

/** The dispatcher's desk: entering orders, watching them and stepping in. */
@Module({
  imports: [EarningsModule, OrdersModule, StaffModule],
  controllers: [DeskController, InterventionsController],
  providers: [Attention, Board, CustomerCodes, Interventions, OrderEntry],
})
export class DeskModule {}
