import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import {
  partnersQuery,
  partnerStatusBody,
  reviewBody,
  type DeskPartner,
  type PartnerDocument,
  type PartnerFile,
  type PartnersQuery,
  type PartnerStatusBody,
  type ReviewBody,
} from '@partner/domain/contract/partner';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { PartnerFiles } from './partner-files.service.ts';
import { Review } from './review.service.ts';

@Controller('ops')
@ForStaff('operations')
export class ReviewController {
  constructor(
    private readonly files: PartnerFiles,
    private readonly review: Review,
  ) {}

  @Get('partners')
  list(@Query({ schema: partnersQuery }) query: PartnersQuery): Promise<Page<DeskPartner>> {
    return this.files.list(query);
  }

  @Get('partners/:id')
  file(@IdParam() id: string): Promise<PartnerFile> {
    return this.files.get(id);
  }

  @Post('partners/:id/status')
  @HttpCode(200)
  decidePartner(
    @Caller() staff: StaffCaller,
    @Idempotent() attempt: Attempt,
    @IdParam() id: string,
    @Body({ schema: partnerStatusBody }) body: PartnerStatusBody,
  ): Promise<PartnerFile> {
    return this.review.decidePartner(attempt, staff, id, body);
  }

  @Post('documents/:id/review')
  @HttpCode(200)
  decideDocument(
    @Caller() staff: StaffCaller,
    @Idempotent() attempt: Attempt,
    @IdParam() id: string,
    @Body({ schema: reviewBody }) body: ReviewBody,
  ): Promise<PartnerDocument> {
    return this.review.decideDocument(attempt, staff, id, body);
  }
}
