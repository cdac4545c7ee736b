import { CAUSES, REFUSALS, type Cause, type RefusalCode } from '@partner/domain/refusals/catalog';
import type { TFunction } from 'i18next';

const codeOf = (error: unknown): string =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';

const isRefusal = (code: string): code is RefusalCode => Object.hasOwn(REFUSALS, code);
const isCause = (cause: string): cause is Cause => Object.hasOwn(CAUSES, cause);

export const isNoSignal = (error: unknown): boolean => ['unreachable', 'timeout'].includes(codeOf(error));

/** A refusal would only be repeated; no answer, a busy server or a fault on its side may pass. */
export function isWorthRetrying(error: unknown): boolean {
  const code = codeOf(error);
  return !isRefusal(code) || REFUSALS[code][0] >= 500;
}

export function wordError(error: unknown, t: TFunction): string {
  const code = codeOf(error);
  if (isRefusal(code)) return t(code, { ns: 'refusals' });
  if (code === 'timeout') return t('tooSlow');
  return t(code === 'unreachable' ? 'unreachable' : 'unknownError');
}

export const wordCause = (cause: string | undefined, t: TFunction): string =>
  t(cause && isCause(cause) ? cause : 'invalid', { ns: 'causes' });
