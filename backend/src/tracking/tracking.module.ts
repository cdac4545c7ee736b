import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.ts';
import { TrackingController } from './tracking.controller.ts';
import { PublicPages } from './tracking.service.ts';

@Module({ imports: [OrdersModule], controllers: [TrackingController], providers: [PublicPages] })
export class TrackingModule {}
