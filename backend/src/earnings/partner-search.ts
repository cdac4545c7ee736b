import { compact } from '@partner/domain/rules/digits';
import { ilike, like, type SQL } from 'drizzle-orm';
import { containing } from '../common/paging.ts';
import { partners } from '../partners/partners.table.ts';

/** Digits look for a phone number, anything else for a name. */
export function partnerMatches(search: string | null | undefined): SQL | undefined {
  if (!search) return undefined;
  const digits = compact(search);
  if (!/^\+?\d+$/.test(digits)) return ilike(partners.name, containing(search));
  return like(partners.phone, containing(digits.slice(-10)));
}
