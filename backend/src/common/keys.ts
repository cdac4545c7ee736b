import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.ts';

/** One key a purpose, all derived from the service's secret. A purpose's name must never change. */
@Injectable()
export class Keys {
  private readonly derived = new Map<string, KeyObject>();

  constructor(private readonly config: Config) {}

  for(purpose: string): KeyObject {
    const key =
      this.derived.get(purpose) ??
      createSecretKey(Buffer.from(hkdfSync('sha256', this.config.secret, '', purpose, 32)));
    this.derived.set(purpose, key);
    return key;
  }

  sign(purpose: string, ...parts: (string | number)[]): Buffer {
    return createHmac('sha256', this.for(purpose)).update(parts.join('\n')).digest();
  }

  /** A keyed hash to store in place of a code or token. */
  hash(purpose: string, ...parts: (string | number)[]): string {
    return this.sign(purpose, ...parts).toString('base64url');
  }
}
