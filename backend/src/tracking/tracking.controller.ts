import { Controller, Get, Header, HttpCode, Param, Post } from '@nestjs/common';
import { Public } from '../common/access.ts';
import { PublicPages } from './tracking.service.ts';

@Controller()
@Public()
export class TrackingController {
  constructor(private readonly pages: PublicPages) {}

  @Get('track/:token')
  @Header('Cache-Control', 'no-store')
  tracking(@Param('token') token: string) {
    return this.pages.tracking(token);
  }

  @Get('slip/:token')
  @Header('Cache-Control', 'no-store')
  slip(@Param('token') token: string) {
    return this.pages.slip(token);
  }

  @Post('slip/:token/return')
  @HttpCode(200)
  confirmReturn(@Param('token') token: string) {
    return this.pages.confirmReturn(token);
  }
}
