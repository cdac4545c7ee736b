import { Controller, HttpCode, Post } from '@nestjs/common';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { PartnerOrders } from '../orders/partner-orders.service.ts';
import { Offers } from './offers.service.ts';

@Controller('offers')
@ForPartner()
export class OffersController {
  constructor(
    private readonly offers: Offers,
    private readonly orders: PartnerOrders,
  ) {}

  @Post(':id/accept')
  @HttpCode(200)
  async accept(@Idempotent() attempt: Attempt, @Caller() partner: PartnerCaller, @IdParam() id: string) {
    return this.orders.get(partner.id, await this.offers.accept(attempt, partner.id, id));
  }

  @Post(':id/reject')
  @HttpCode(200)
  async reject(@Caller() partner: PartnerCaller, @IdParam() id: string) {
    await this.offers.reject(partner.id, id);
    return {};
  }
}
