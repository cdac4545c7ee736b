import { Module } from '@nestjs/common';
import { PartnersModule } from '../partners/partners.module.ts';
import { Ledger } from './ledger.service.ts';

@Module({ imports: [PartnersModule], providers: [Ledger], exports: [Ledger] })
export class EarningsModule {}
