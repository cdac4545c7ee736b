import { Controller, Get } from '@nestjs/common';
import { Public } from './common/access.ts';

@Controller('health')
@Public()
export class HealthController {
  @Get()
  alive() {
    return { status: 'ok' };
  }
}
