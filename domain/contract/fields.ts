import { z } from 'zod';
import type { Cause, RefusalCode } from '../refusals/catalog.ts';
import { parseDecimal } from '../rules/digits.ts';
import type { Parsed } from '../rules/parsed.ts';

export type IsoTime = string;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface ErrorAnswer {
  code: RefusalCode;
  message: string;
  /** For a 400: each field's English message, and its cause for translation. */
  fields?: Record<string, string>;
  causes?: Record<string, Cause>;
  distanceM?: number | null;
  attemptsLeft?: number;
  retryAfterMs?: number;
}

/** Runs a field rule inside a schema, so that the form and the server refuse with the same cause. */
export const obey =
  <In, Out>(rule: (input: In) => Parsed<Out>) =>
  (input: In, context: z.RefinementCtx): Out => {
    const parsed = rule(input);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.cause });
    return z.NEVER;
  };

export const typed = <T>(rule: (text: string) => Parsed<T>) => z.string().max(2000).transform(obey(rule));

/** A JSON number or typed digits, as a whole number of its smallest unit. */
export const decimal = (places: number) =>
  z
    .union([z.number(), z.string().max(40)])
    .transform(obey((value: number | string) => parseDecimal(String(value), places)));

// PostgreSQL cannot store NUL or half a surrogate pair.
const storable = (value: string) => !/[\0\p{Surrogate}]/u.test(value);
const freeText = (max: number) => z.string().trim().max(max).refine(storable, 'invalid');

export const text = (max: number) => freeText(max).min(1, 'required');

/** An empty box and null both mean "none". */
export const optionalText = (max: number) =>
  freeText(max)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true }).transform((time) => new Date(time));
export const day = z.iso.date().refine((value) => value >= '1900' && value < '2200', 'invalid');
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const pageQuery = z.object({
  cursor: text(200).optional(),
  limit: z.coerce.number().int().min(1).max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const reasonBody = z.object({ reason: text(300) });
