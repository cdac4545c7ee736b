import { z } from 'zod';
import { parseAllottedMobile } from '../rules/allotted-mobile.ts';
import { parseCode } from '../rules/digits.ts';
import type { StaffRole } from '../rules/partners.ts';
import { MAX_PASSWORD_LENGTH } from '../rules/staff.ts';
import { text, typed, type IsoTime } from './fields.ts';

export const otpRequestBody = z.object({ phone: typed(parseAllottedMobile) });

export interface OtpRequested {
  /** `office`: no SMS gateway is set up, so an admin issues the code. */
  via: 'sms' | 'office' | 'demo';
  resendInMs: number;
}

export const otpVerifyBody = otpRequestBody.extend({ code: typed((code) => parseCode(code, 6)) });

export const refreshBody = z.object({ refreshToken: text(200) });

export interface Tokens {
  token: string;
  refreshToken: string;
  partnerId: string;
}

export const staffSignInBody = z.object({
  username: text(60).toLowerCase(),
  password: z.string().max(MAX_PASSWORD_LENGTH),
});

export interface StaffSession {
  token: string;
  staff: { id: string; username: string; role: StaffRole };
}

/** `POST /ops/sign-in-codes`: for an admin to read out to the partner. */
export interface IssuedCode {
  phone: string;
  code: string;
  expiresAt: IsoTime;
}

const encoded = (max: number) =>
  z
    .string()
    .max(max)
    .regex(/^[\w=-]+$/);
const credential = z.object({ id: encoded(1400), rawId: encoded(1400), type: z.literal('public-key') });
const clientDataJSON = encoded(4000);

export const passkeyEnrolBody = credential.extend({
  response: z.object({ clientDataJSON, attestationObject: encoded(20_000) }),
  deviceName: text(100).optional(),
});
export type PasskeyEnrolBody = z.output<typeof passkeyEnrolBody>;

export const passkeyVerifyBody = credential.extend({
  response: z.object({ clientDataJSON, authenticatorData: encoded(4000), signature: encoded(8000) }),
});
export type PasskeyVerifyBody = z.output<typeof passkeyVerifyBody>;

export interface Passkey {
  id: string;
  deviceName: string | null;
  createdAt: IsoTime;
  lastUsedAt: IsoTime | null;
}
