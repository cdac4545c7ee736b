import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { MINUTE } from '@partner/domain/rules/time';
import { Clock } from '../common/clock.ts';
import { Keys } from '../common/keys.ts';
import { Limits } from '../common/limits.ts';
import { Refusal } from '../common/refusal.ts';
import type { Tx } from '../database/database.ts';

export const CHALLENGE_LIFE_MS = 5 * MINUTE;
const ONE_USE = { name: 'passkey-challenge', max: 1, windowMs: CHALLENGE_LIFE_MS };

/** Challenges are signed and not stored, so anyone may ask for one without writing a row. */
@Injectable()
export class PasskeyChallenges {
  constructor(
    private readonly clock: Clock,
    private readonly keys: Keys,
    private readonly limits: Limits,
  ) {}

  /** `audience` is the partner who may enrol with it, or a fixed word for signing in. */
  issue(audience: string): string {
    const expiresAt = this.clock.after(CHALLENGE_LIFE_MS).getTime();
    return this.signed(audience, String(expiresAt), randomBytes(16).toString('base64url'));
  }

  /** Takes the challenge as the authenticator echoes it, in base64url. */
  async use(tx: Tx, audience: string, echoed: string): Promise<void> {
    const challenge = Buffer.from(echoed, 'base64url').toString();
    const [expiresAt = '', nonce = ''] = challenge.split('.');
    const fresh = Number(expiresAt) > this.clock.now().getTime();
    if (!fresh || challenge !== this.signed(audience, expiresAt, nonce)) throw new Refusal('passkey_refused');
    await this.limits.spend(tx, ONE_USE, nonce).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal('passkey_refused') : error;
    });
  }

  private signed(audience: string, expiresAt: string, nonce: string): string {
    return [expiresAt, nonce, this.keys.hash('passkey-challenge', audience, expiresAt, nonce)].join('.');
  }
}
