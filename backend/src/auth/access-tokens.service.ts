import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { SECOND } from '@partner/domain/rules/time';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.ts';
import { Keys } from '../common/keys.ts';
import { Refusal } from '../common/refusal.ts';

export interface Claims {
  kind: 'partner' | 'staff';
  id: string;
  sessionId: string;
}

type SignedClaims = Claims & { exp: number };

@Injectable()
export class AccessTokens {
  private readonly jwt: JwtService;
  /** A phone shows the same token every ten seconds, so its signature is checked once. */
  private readonly verified = new LRUCache<string, SignedClaims>({ max: 10_000 });

  constructor(
    private readonly clock: Clock,
    keys: Keys,
  ) {
    this.jwt = new JwtService({ secret: keys.for('access-token'), signOptions: { noTimestamp: true } });
  }

  sign(claims: Claims, lifeMs: number): string {
    return this.jwt.sign({ ...claims, exp: Math.ceil(this.clock.after(lifeMs).getTime() / SECOND) });
  }

  read(token: string): Claims {
    const claims = this.verified.get(token) ?? this.verify(token);
    if (claims.exp * SECOND <= this.clock.now().getTime()) throw new Refusal('unauthorized');
    return claims;
  }

  private verify(token: string): SignedClaims {
    try {
      const claims = this.jwt.verify<SignedClaims>(token, { algorithms: ['HS256'], ignoreExpiration: true });
      this.verified.set(token, claims);
      return claims;
    } catch {
      throw new Refusal('unauthorized');
    }
  }
}
