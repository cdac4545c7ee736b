import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import { batchBody, batchStatusBody, type PayoutBatch } from '@partner/domain/contract/payouts';
import type { z } from 'zod';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { BatchFiles } from './batch-files.service.ts';
import { Batches } from './batches.service.ts';

@Controller('ops/payout-batches')
@ForStaff('operations')
export class BatchesController {
  constructor(
    private readonly batches: Batches,
    private readonly files: BatchFiles,
  ) {}

  @Get()
  list(@Query({ schema: pageQuery }) query: PageQuery): Promise<Page<PayoutBatch>> {
    return this.batches.list(query);
  }

  @Post()
  make(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @Body({ schema: batchBody }) { kind }: z.output<typeof batchBody>,
  ): Promise<PayoutBatch> {
    return this.batches.make(attempt, staff, kind);
  }

  @Post(':id/status')
  @HttpCode(HttpStatus.OK)
  setStatus(
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: batchStatusBody }) change: z.output<typeof batchStatusBody>,
  ): Promise<PayoutBatch> {
    return this.batches.setStatus(staff, id, change);
  }

  @Get(':id/csv')
  @Header('Cache-Control', 'no-store')
  payments(@Caller() staff: StaffCaller, @IdParam() id: string): Promise<StreamableFile> {
    return this.files.payments(staff, id);
  }

  @Get(':id/record')
  record(@Caller() staff: StaffCaller, @IdParam() id: string): Promise<StreamableFile> {
    return this.files.record(staff, id);
  }
}
