import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import {
  statementQuery,
  weekQuery,
  type StatementQuery,
  type StatementRow,
  type StatementTotals,
  type WeekQuery,
} from '@partner/domain/contract/earnings';
import type { Page } from '@partner/domain/contract/fields';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Statement } from './statement.service.ts';

@Controller('ops/statement')
@ForStaff('operations')
export class StatementController {
  constructor(private readonly statement: Statement) {}

  @Get()
  page(@Query({ schema: statementQuery }) query: StatementQuery): Promise<Page<StatementRow>> {
    return this.statement.page(query);
  }

  @Get('totals')
  totals(@Query({ schema: weekQuery }) query: WeekQuery): Promise<StatementTotals> {
    return this.statement.totals(query);
  }

  @Get('csv')
  file(
    @Caller() staff: StaffCaller,
    @Query({ schema: weekQuery }) query: WeekQuery,
  ): Promise<StreamableFile> {
    return this.statement.file(staff, query);
  }
}
