import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Keys } from '../common/keys.ts';

const CIPHER = 'aes-256-gcm';
const PURPOSE = 'account-number';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts account numbers. A sealed number is bound to its partner, so one copied to another row will not open. */
@Injectable()
export class AccountVault {
  constructor(private readonly keys: Keys) {}

  seal(partnerId: string, accountNumber: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.keys.for(PURPOSE), nonce).setAAD(Buffer.from(partnerId));
    const secret = Buffer.concat([cipher.update(accountNumber), cipher.final()]);
    return Buffer.concat([nonce, secret, cipher.getAuthTag()]).toString('base64url');
  }

  open({ partnerId, sealedAccount }: { partnerId: string; sealedAccount: string | null }): string | null {
    if (!sealedAccount) return null;
    const bytes = Buffer.from(sealedAccount, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.keys.for(PURPOSE), bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(partnerId))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }
}
