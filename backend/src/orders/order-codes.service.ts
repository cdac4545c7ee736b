import { Injectable } from '@nestjs/common';
import type { CodeStage } from '@partner/domain/rules/stages';
import { Keys } from '../common/keys.ts';
import type { OrderRow } from './orders.table.ts';

type CodeVersions = Pick<OrderRow, 'id' | 'pickupCodeVersion' | 'deliveryOtpVersion'>;
type Link = 'track' | 'slip';

const VERSION_OF = { picked_up: 'pickupCodeVersion', delivered: 'deliveryOtpVersion' } as const;

/** Codes and links are derived from the server's key, so the database alone gives none of them away. */
@Injectable()
export class OrderCodes {
  constructor(private readonly keys: Keys) {}

  code(order: CodeVersions, stage: CodeStage): string {
    const digest = this.keys.sign('order-code', order.id, stage, order[VERSION_OF[stage]]);
    return String(digest.readUInt32BE() % 10_000).padStart(4, '0');
  }

  matches(orderId: string, stage: CodeStage, code: string, hash: string | null): boolean {
    return this.hash(orderId, stage, code) === hash;
  }

  /** The columns of a new order. */
  first(id: string) {
    return {
      ...this.columns({ id, pickupCodeVersion: 1, deliveryOtpVersion: 1 }),
      trackingHash: this.linkHash(this.token(id, 'track')),
      sellerHash: this.linkHash(this.token(id, 'slip')),
    };
  }

  /** The columns after a new code, with a clean count of tries. */
  renewed(order: OrderRow, stage: CodeStage) {
    const next = { ...order };
    // One version in 10,000 repeats the digits.
    while (this.code(next, stage) === this.code(order, stage)) next[VERSION_OF[stage]] += 1;
    return { ...this.columns(next), wrongTries: 0 };
  }

  token(orderId: string, link: Link): string {
    return this.keys.sign('order-link', orderId, link).subarray(0, 16).toString('base64url');
  }

  url(origin: string, orderId: string, link: Link): string {
    return `${origin}/console/${link}/?t=${this.token(orderId, link)}`;
  }

  linkHash(token: string): string {
    return this.keys.hash('order-link-hash', token);
  }

  private columns(order: CodeVersions) {
    return {
      pickupCodeVersion: order.pickupCodeVersion,
      deliveryOtpVersion: order.deliveryOtpVersion,
      pickupCodeHash: this.hash(order.id, 'picked_up', this.code(order, 'picked_up')),
      deliveryOtpHash: this.hash(order.id, 'delivered', this.code(order, 'delivered')),
    };
  }

  private hash(orderId: string, stage: CodeStage, code: string): string {
    return this.keys.hash('order-code-hash', orderId, stage, code);
  }
}
