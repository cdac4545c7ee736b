import type { Cause } from '../refusals/catalog.ts';

/** What a field rule answers: the clean value, or a cause that each client words in its own language. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; cause: Cause };

export const clean = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const refused = (cause: Cause): Parsed<never> => ({ ok: false, cause });
