import type { supportCauses, supportRefusals } from '@partner/domain/refusals/support';
import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english> = {};

export const refusals: Record<keyof typeof supportRefusals, string> = {};

export const causes: Record<keyof typeof supportCauses, string> = {};
