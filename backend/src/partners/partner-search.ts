import { compact } from '@partner/domain/rules/digits';
import { parseContactPhone } from '@partner/domain/rules/phone';
import { and, eq, ilike, like, or, sql, type SQL } from 'drizzle-orm';
import { containing } from '../common/paging.ts';
import { partners } from './partners.table.ts';

/** The `partner_search` index narrows the rows to those with every three letters of the text. */
function mayHold(text: string): SQL | undefined {
  if ([...text].length < 3) return undefined;
  const { name, phone, vehicleNumber } = partners;
  return sql`trigrams(coalesce(${name}, '') || ' ' || ${phone} || ' ' || coalesce(${vehicleNumber}, '')) @> trigrams(${text})`;
}

/** A whole phone number however it is written, or part of a name, a phone number or a plate. */
export function partnerMatches(search: string | null | undefined): SQL | undefined {
  if (!search) return undefined;
  const phone = parseContactPhone(search);
  if (phone.ok) return and(eq(partners.phone, phone.value), mayHold(phone.value));
  const name = search.normalize('NFC').replace(/\s+/g, ' ');
  const byName = and(ilike(partners.name, containing(name)), mayHold(name));
  const number = compact(search).toUpperCase();
  if (!/\d/.test(number)) return byName;
  const pattern = containing(number);
  return or(
    byName,
    and(or(like(partners.phone, pattern), like(partners.vehicleNumber, pattern)), mayHold(number)),
  );
}
