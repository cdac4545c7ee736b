import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { Caller, ForSignedIn, type PartnerCaller, type StaffCaller } from '../common/access.ts';
import { IdParam } from '../common/validation.ts';
import { Images } from './images.service.ts';

@Controller('images')
export class ImagesController {
  constructor(private readonly images: Images) {}

  @Get(':id')
  @ForSignedIn()
  @Header('Cache-Control', 'no-store')
  async read(@Caller() caller: PartnerCaller | StaffCaller, @IdParam() id: string): Promise<StreamableFile> {
    return new StreamableFile(await this.images.read(caller, id), { type: 'image/jpeg' });
  }
}
