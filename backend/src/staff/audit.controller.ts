import { Controller, Get, Query } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import { auditQuery, type AuditEntry, type AuditQuery } from '@partner/domain/contract/staff';
import { ForStaff } from '../common/access.ts';
import { Database } from '../database/database.ts';
import { Audit } from './audit.service.ts';

@Controller('ops/audit')
@ForStaff()
export class AuditController {
  constructor(
    private readonly database: Database,
    private readonly audit: Audit,
  ) {}

  @Get()
  list(@Query({ schema: auditQuery }) query: AuditQuery): Promise<Page<AuditEntry>> {
    return this.audit.list(this.database.db, query);
  }
}
