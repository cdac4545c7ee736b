import { Controller, Get, Header, Query, StreamableFile } from '@nestjs/common';
import { imageQuery } from '@partner/domain/contract/partner';
import type { z } from 'zod';
import { Caller, ForSignedIn, type PartnerCaller, type StaffCaller } from '../common/access.ts';
import { IdParam } from '../common/validation.ts';
import { thumbnailOf } from './clean-photo.ts';
import { Images } from './images.service.ts';

@Controller('images')
export class ImagesController {
  constructor(private readonly images: Images) {}

  @Get(':id')
  @ForSignedIn()
  @Header('Cache-Control', 'no-store')
  async read(
    @Caller() caller: PartnerCaller | StaffCaller,
    @IdParam() id: string,
    @Query({ schema: imageQuery }) { thumbnail }: z.output<typeof imageQuery>,
  ): Promise<StreamableFile> {
    const jpeg = await this.images.read(caller, id);
    return new StreamableFile(thumbnail ? await thumbnailOf(jpeg) : jpeg, { type: 'image/jpeg' });
  }
}
