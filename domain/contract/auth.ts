import { z } from 'zod';
import { parseCode } from '../rules/digits.ts';
import type { StaffRole } from '../rules/partners.ts';
import { parseMobilePhone } from '../rules/phone.ts';
import { text, typed } from './fields.ts';

export const otpRequestBody = z.object({ phone: typed(parseMobilePhone) });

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

export const staffSignInBody = z.object({ username: text(60).toLowerCase(), password: z.string().max(200) });

export interface StaffSession {
  token: string;
  staff: { id: string; username: string; role: StaffRole };
}
