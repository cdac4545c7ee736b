import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { id } from '@partner/domain/contract/fields';
import { CAUSES, type Cause } from '@partner/domain/refusals/catalog';
import { z } from 'zod';
import { invalid, Refusal } from './refusal.ts';

const MAX_REPORTED_FIELDS = 30;

/** Zod's own complaints become causes too, so that every client can word them. */
function causeOf(issue: z.core.$ZodRawIssue): Cause {
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'too_large' : 'too_long';
  return issue.code === 'too_small' ? 'too_small' : 'invalid';
}

z.config({ customError: causeOf });

function refusalFor(issues: readonly { message: string; path?: readonly unknown[] }[]): Refusal {
  // Reversed, so that a field's first complaint is the one that stays.
  const causes = issues
    .slice(0, MAX_REPORTED_FIELDS)
    .reverse()
    .map(({ path, message }) => [path?.join('.') || 'body', message in CAUSES ? message : 'invalid']);
  return invalid(Object.fromEntries(causes) as Record<string, Cause>);
}

export const validationPipe = new StandardSchemaValidationPipe({ exceptionFactory: refusalFor });

/** For input that does not come through a route's pipe, such as a socket event. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalFor(result.error.issues);
  return result.data;
}

/** A record id in the path. One that is no UUID names nothing. */
export function recordId(value: unknown): string {
  const result = id.safeParse(value);
  if (!result.success) throw new Refusal('not_found');
  return result.data;
}

export const IdParam = (name = 'id') => Param(name, { transform: recordId });
