import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { Dispatcher } from './dispatcher.service.ts';
import { OfferRecords } from './offer-records.service.ts';
import { OffersController } from './offers.controller.ts';
import { Offers } from './offers.service.ts';

@Module({
  imports: [OrdersModule, PartnersModule],
  controllers: [OffersController],
  providers: [Dispatcher, OfferRecords, Offers],
  exports: [Dispatcher, Offers],
})
export class DispatchModule {}
