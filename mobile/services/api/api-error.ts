import type { ErrorAnswer } from '@partner/domain/contract/fields';
import type { RefusalCode } from '@partner/domain/refusals/catalog';

/** `unreachable` and `timeout` mean that no answer came, so the request may or may not have taken effect. */
export type ErrorCode = RefusalCode | 'unreachable' | 'timeout';

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** 0 when no answer came. */
  readonly status: number;
  readonly fields: ErrorAnswer['fields'];
  readonly causes: ErrorAnswer['causes'];
  readonly distanceM: ErrorAnswer['distanceM'];
  readonly attemptsLeft: ErrorAnswer['attemptsLeft'];
  readonly retryAfterMs: ErrorAnswer['retryAfterMs'];

  constructor(code: ErrorCode, status = 0, answer: Partial<ErrorAnswer> = {}) {
    super(answer.message ?? code);
    this.code = code;
    this.status = status;
    this.fields = answer.fields;
    this.causes = answer.causes;
    this.distanceM = answer.distanceM;
    this.attemptsLeft = answer.attemptsLeft;
    this.retryAfterMs = answer.retryAfterMs;
  }
}

/** The server judged the request and said no, so sending the same again is pointless. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 429].includes(error.status);

/** An empty "200 OK" from a proxy is not the server's receipt, and must not take anything off a queue. */
export function receipt<Answer>(answer: Answer | undefined): Answer {
  if (answer === undefined) throw new ApiError('unreachable');
  return answer;
}
