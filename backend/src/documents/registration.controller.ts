import { Body, Controller, Get, HttpCode, Post, Put, UploadedFile } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import {
  detailsBody,
  uploadBody,
  type Details,
  type Partner,
  type PartnerDocument,
} from '@partner/domain/contract/partner';
import type { z } from 'zod';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { wholeList } from '../common/paging.ts';
import { PhotoUpload, type Upload } from '../images/photo-upload.ts';
import { Registration } from './registration.service.ts';

@Controller()
@ForPartner()
export class RegistrationController {
  constructor(private readonly registration: Registration) {}

  @Get('partner')
  profile(@Caller() partner: PartnerCaller): Promise<Partner> {
    return this.registration.profile(partner.id);
  }

  @Put('partner')
  saveDetails(
    @Caller() partner: PartnerCaller,
    @Body({ schema: detailsBody }) details: Details,
  ): Promise<Partner> {
    return this.registration.saveDetails(partner.id, details);
  }

  @Get('documents')
  async documents(@Caller() partner: PartnerCaller): Promise<Page<PartnerDocument>> {
    return wholeList(await this.registration.listDocuments(partner.id));
  }

  @Post('documents')
  @PhotoUpload('file')
  upload(
    @Caller() partner: PartnerCaller,
    @Idempotent() attempt: Attempt,
    @Body({ schema: uploadBody }) { kind }: z.output<typeof uploadBody>,
    @UploadedFile() file: Upload,
  ): Promise<PartnerDocument> {
    return this.registration.upload(attempt, partner.id, kind, file);
  }

  @Post('partner/submit')
  @HttpCode(200)
  submit(@Caller() partner: PartnerCaller, @Idempotent() attempt: Attempt): Promise<Partner> {
    return this.registration.submit(attempt, partner.id);
  }
}
