import type { ErrorAnswer } from '@partner/domain/contract/fields';
import { CAUSES, REFUSALS, type Cause, type RefusalCode } from '@partner/domain/refusals/catalog';

/** A request that the service turns down on purpose. Throwing one rolls back its transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly answer: ErrorAnswer;

  constructor(code: RefusalCode, extra: Partial<ErrorAnswer> = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.status = status;
    this.answer = { code, message, ...extra };
  }
}

export function invalid(causes: Record<string, Cause>): Refusal {
  const fields = Object.entries(causes).map(([field, cause]) => [field, CAUSES[cause]] as const);
  const message = fields.map(([field, text]) => `${field}: ${text}`).join(' ');
  return new Refusal('invalid', { message, fields: Object.fromEntries(fields), causes });
}

/** Someone else's record looks the same as one that does not exist. */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal('not_found');
  return row;
}
