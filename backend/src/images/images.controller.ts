import { Controller, Get, Header, Headers, StreamableFile } from '@nestjs/common';
import { Sessions } from '../auth/sessions.service.ts';
import { Public } from '../common/access.ts';
import { IdParam } from '../common/validation.ts';
import { Images } from './images.service.ts';

@Controller('images')
export class ImagesController {
  constructor(
    private readonly images: Images,
    private readonly sessions: Sessions,
  ) {}

  /** The one route for both partners and staff, so it identifies the caller itself. */
  @Get(':id')
  @Public()
  @Header('Cache-Control', 'no-store')
  async read(@IdParam() id: string, @Headers('authorization') authorization = ''): Promise<StreamableFile> {
    const caller = await this.sessions.identify(authorization.replace(/^Bearer +/i, ''));
    return new StreamableFile(await this.images.read(caller, id), { type: 'image/jpeg' });
  }
}
