import type { moneyCauses, moneyRefusals } from '@partner/domain/refusals/money';
import type { money as english } from '../en/money';
import type { Translation } from '../translation';

export const money: Translation<typeof english> = {};

export const refusals: Record<keyof typeof moneyRefusals, string> = {};

export const causes: Record<keyof typeof moneyCauses, string> = {};
