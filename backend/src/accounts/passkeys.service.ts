import { Injectable } from '@nestjs/common';
import type { Passkey, PasskeyEnrolBody, PasskeyVerifyBody, Tokens } from '@partner/domain/contract/auth';
import { formatPhone } from '@partner/domain/rules/phone';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeClientDataJSON, isoBase64URL, isoUint8Array } from '@simplewebauthn/server/helpers';
import { and, asc, eq } from 'drizzle-orm';
import { Sessions } from '../auth/sessions.service.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Config } from '../config/config.ts';
import { Database, type Db } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { passkeys } from './accounts.table.ts';
import { CHALLENGE_LIFE_MS, PasskeyChallenges } from './passkey-challenges.service.ts';

const MAX_PASSKEYS = 5;
const SIGN_IN = 'sign-in';
/** ES256 and RS256, which between them cover phones and browsers. */
const supportedAlgorithmIDs = [-7, -257];

function refuse(): never {
  throw new Refusal('passkey_refused');
}

const challengeOf = ({ response }: PasskeyEnrolBody | PasskeyVerifyBody): string =>
  String(decodeClientDataJSON(response.clientDataJSON).challenge);

const passkeyView = (row: typeof passkeys.$inferSelect): Passkey => ({
  id: row.id,
  deviceName: row.deviceName,
  createdAt: row.createdAt.toISOString(),
  lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
});

@Injectable()
export class Passkeys {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly challenges: PasskeyChallenges,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly partners: Partners,
    private readonly sessions: Sessions,
  ) {}

  async list(partnerId: string): Promise<Passkey[]> {
    return (await this.ownedBy(this.database.db, partnerId)).map(passkeyView);
  }

  async remove(partnerId: string, id: string): Promise<void> {
    const own = and(eq(passkeys.id, id), eq(passkeys.partnerId, partnerId));
    found(await this.database.db.delete(passkeys).where(own).returning());
  }

  async enrolOptions(partnerId: string) {
    const { db } = this.database;
    const { phone, name } = await this.partners.get(db, partnerId);
    const owned = await this.withRoom(db, partnerId);
    const options = await generateRegistrationOptions({
      rpName: 'Delivery Partner Earnings',
      rpID: this.site.domain,
      userID: isoUint8Array.fromUTF8String(partnerId),
      userName: formatPhone(phone),
      userDisplayName: name ?? formatPhone(phone),
      challenge: this.challenges.issue(partnerId),
      timeout: CHALLENGE_LIFE_MS,
      excludeCredentials: owned.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs,
    });
    // We read no extension, and the app's library raises an alert for one that the browser leaves unanswered.
    return { ...options, extensions: undefined };
  }

  async enrol(attempt: Attempt, partnerId: string, body: PasskeyEnrolBody): Promise<Passkey> {
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...body, clientExtensionResults: {} },
      supportedAlgorithmIDs,
      ...this.expectations(),
    }).catch(refuse);
    const { credential } = registrationInfo ?? refuse();
    const id = await this.idempotency.once(attempt, async (tx) => {
      await this.partners.lock(tx, partnerId);
      await this.withRoom(tx, partnerId);
      await this.challenges.use(tx, partnerId, challengeOf(body));
      const [saved] = await tx
        .insert(passkeys)
        .values({
          partnerId,
          credentialId: credential.id,
          publicKey: isoBase64URL.fromBuffer(credential.publicKey),
          counter: credential.counter,
          deviceName: body.deviceName,
          createdAt: this.clock.now(),
        })
        .onConflictDoNothing()
        .returning();
      return saved?.id ?? refuse();
    });
    return passkeyView(found(await this.database.db.select().from(passkeys).where(eq(passkeys.id, id))));
  }

  signInOptions() {
    return generateAuthenticationOptions({
      rpID: this.site.domain,
      challenge: this.challenges.issue(SIGN_IN),
      timeout: CHALLENGE_LIFE_MS,
      userVerification: 'required',
    });
  }

  async signIn(body: PasskeyVerifyBody): Promise<Tokens> {
    const expectations = this.expectations();
    const [passkey] = await this.database.db
      .select()
      .from(passkeys)
      .where(eq(passkeys.credentialId, body.id));
    if (!passkey) refuse();
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...body, clientExtensionResults: {} },
      credential: {
        id: body.id,
        publicKey: isoBase64URL.toBuffer(passkey.publicKey),
        counter: passkey.counter,
      },
      ...expectations,
    }).catch(refuse);
    if (!verified) refuse();
    return this.database.transaction(async (tx) => {
      const partner = await this.partners.lock(tx, passkey.partnerId);
      if (partner.closedAt) throw new Refusal('account_closed');
      await this.challenges.use(tx, SIGN_IN, challengeOf(body));
      await tx
        .update(passkeys)
        .set({ counter: authenticationInfo.newCounter, lastUsedAt: this.clock.now() })
        .where(eq(passkeys.id, passkey.id));
      return this.sessions.openForPartner(tx, partner.id);
    });
  }

  /** Without a domain there are no passkeys, and their routes name nothing. */
  private get site() {
    if (!this.config.passkeys) throw new Refusal('not_found');
    return this.config.passkeys;
  }

  /** The challenge passes here because the transaction that follows checks it and uses it up. */
  private expectations() {
    return {
      expectedRPID: this.site.domain,
      expectedOrigin: this.site.origins,
      expectedChallenge: () => true,
    };
  }

  private ownedBy(db: Db, partnerId: string) {
    return db
      .select()
      .from(passkeys)
      .where(eq(passkeys.partnerId, partnerId))
      .orderBy(asc(passkeys.createdAt));
  }

  private async withRoom(db: Db, partnerId: string) {
    const owned = await this.ownedBy(db, partnerId);
    if (owned.length >= MAX_PASSKEYS) throw new Refusal('too_many_passkeys');
    return owned;
  }
}
