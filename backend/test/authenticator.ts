import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encode = (data: Uint8Array) => Buffer.from(data).toString('base64url');

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

/** One ES256 passkey in software. Like a synced passkey, it keeps no counter. */
export class Authenticator {
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly id = randomBytes(16);

  constructor(private readonly origin: string) {}

  create({ challenge, rp }: { challenge: string; rp: { id: string } }) {
    const { x = '', y = '' } = this.keys.publicKey.export({ format: 'jwk' });
    const point = (text: string) => new Uint8Array(Buffer.from(text, 'base64url'));
    const key = isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, point(x)],
        [-3, point(y)],
      ]),
    );
    const header = this.header(rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL);
    const authData = new Uint8Array(
      Buffer.concat([header, Buffer.alloc(16), Buffer.of(0, this.id.length), this.id, key]),
    );
    const attestation = isoCBOR.encode(
      new Map<string, string | Uint8Array | Map<string, string>>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authData],
      ]),
    );
    return this.credential({
      clientDataJSON: encode(this.clientData('webauthn.create', challenge, this.origin)),
      attestationObject: encode(attestation),
    });
  }

  get(
    { challenge, rpId }: { challenge: string; rpId: string },
    { origin = this.origin, verified = true } = {},
  ) {
    const authData = this.header(rpId, PRESENT | (verified ? VERIFIED : 0));
    const clientData = this.clientData('webauthn.get', challenge, origin);
    return this.credential({
      clientDataJSON: encode(clientData),
      authenticatorData: encode(authData),
      signature: encode(sign('sha256', Buffer.concat([authData, sha256(clientData)]), this.keys.privateKey)),
    });
  }

  private header(domain: string, flags: number): Buffer {
    return Buffer.concat([sha256(domain), Buffer.of(flags), Buffer.alloc(4)]);
  }

  private clientData(type: string, challenge: string, origin: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  private credential<Response>(response: Response) {
    return { id: encode(this.id), rawId: encode(this.id), type: 'public-key', response };
  }
}
