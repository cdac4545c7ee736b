import type { accountCauses, accountRefusals } from '@partner/domain/refusals/account';
import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {};

export const refusals: Record<keyof typeof accountRefusals, string> = {
  code_expired: 'এই কোডের সময় পেরিয়ে গেছে। নতুন কোড চান।',
  wrong_password: 'ইউজারনেম বা পাসওয়ার্ড ভুল।',
};

export const causes: Record<keyof typeof accountCauses, string> = {};
