import { Module } from '@nestjs/common';
import { EarningsModule } from '../earnings/earnings.module.ts';
import { Endings } from './endings.service.ts';
import { OrderCodes } from './order-codes.service.ts';
import { OrderRecords } from './order-records.service.ts';
import { OrdersController } from './orders.controller.ts';
import { PartnerOrders } from './partner-orders.service.ts';
import { Stages } from './stages.service.ts';

const services = [Endings, OrderCodes, OrderRecords, PartnerOrders, Stages];

@Module({
  imports: [EarningsModule],
  controllers: [OrdersController],
  providers: services,
  exports: services,
})
export class OrdersModule {}
