import { accountCauses, accountRefusals } from './account.ts';
import { deliveryRefusals } from './delivery.ts';
import { generalCauses, generalRefusals } from './general.ts';
import { moneyCauses, moneyRefusals } from './money.ts';
import { supportCauses, supportRefusals } from './support.ts';

/** Every error `code`, with its HTTP status and English message. */
export const REFUSALS = {
  ...generalRefusals,
  ...deliveryRefusals,
  ...accountRefusals,
  ...moneyRefusals,
  ...supportRefusals,
};
export type RefusalCode = keyof typeof REFUSALS;

/** Every reason for which one field can be refused, with its English message. */
export const CAUSES = { ...generalCauses, ...accountCauses, ...moneyCauses, ...supportCauses };
export type Cause = keyof typeof CAUSES;
