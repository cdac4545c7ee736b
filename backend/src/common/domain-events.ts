import { Injectable } from '@nestjs/common';
import type { IssueBody } from '@partner/domain/contract/orders';
import Emittery from 'emittery';
import type { Tx } from '../database/database.ts';

interface Happenings {
  partnerLeftDuty: { tx: Tx; partnerId: string };
  /** New, released, re-offered or moved: its offers start again from the nearest partner. */
  orderQueued: { tx: Tx; orderId: string; hadOffers: boolean };
  orderCancelled: { tx: Tx; orderId: string };
  /** The partner's row is locked and the pay is in the ledger. */
  deliveryConfirmed: { tx: Tx; partnerId: string; orderId: string; tappedAt: Date };
  issueReported: {
    tx: Tx;
    partnerId: string;
    orderId: string;
    reason: IssueBody['reason'];
    note: string | null;
  };
  customerCodeIssued: { tx: Tx; phone: string; orderCode: string; trackingUrl: string; deliveryOtp: string };
}

/** Lets a later feature join an earlier one's transaction (`emitSerial`) with no import circle. */
@Injectable()
export class DomainEvents extends Emittery<Happenings> {}
