import { CAUSES } from '@partner/domain/refusals/catalog';
import type { Parsed } from '@partner/domain/rules/parsed';

/** The clean value of text that its field has already checked with the same rule. */
export function valueOf<T>(parsed: Parsed<T>): T {
  if (parsed.ok) return parsed.value;
  throw new Error(CAUSES[parsed.cause]);
}
