import type { Tokens } from '@partner/domain/contract/auth';
import { MINUTE } from '@partner/domain/rules/time';
import { ApiError, receipt } from '../api/api-error';
import type { Call, Http } from '../api/http';
import type { ServerClock } from '../time/server-clock';

/** Tokens last 15 minutes. Renewing early saves a refused request, which for a photo is a megabyte. */
const RENEW_AFTER_MS = 12 * MINUTE;

export interface Credentials extends Tokens {
  issuedAt: number;
  /** Another phone took over. This one only uploads what it had queued. */
  replaced?: boolean;
}

export interface AccessListener {
  replaced(): void;
  /** The server refused the refresh token: the only thing that signs a partner out unasked. */
  ended(reason: 'session_replaced' | 'unauthorized'): void;
}

export type Access = ReturnType<typeof createAccess>;

const hasCode = (error: unknown, code: string) => error instanceof ApiError && error.code === code;

export function createAccess(
  http: Http,
  clock: ServerClock,
  credentials: Credentials,
  listener: AccessListener,
) {
  let held = { token: credentials.token, renewAt: credentials.issuedAt + RENEW_AFTER_MS };
  let renewal: Promise<string> | null = null;
  let closed = false;

  async function renew() {
    try {
      const body = { refreshToken: credentials.refreshToken };
      const { token } = receipt(await http<Tokens>({ method: 'POST', path: '/auth/refresh', body }));
      held = { token, renewAt: clock.now() + RENEW_AFTER_MS };
      return token;
    } catch (error) {
      for (const reason of ['session_replaced', 'unauthorized'] as const) {
        if (hasCode(error, reason) && !closed) listener.ended(reason);
      }
      throw error;
    } finally {
      renewal = null;
    }
  }

  async function token(): Promise<string> {
    if (closed) throw new ApiError('unauthorized', 401);
    return clock.now() < held.renewAt ? held.token : (renewal ??= renew());
  }

  /** Takes the server's objection to a token, from a request or a handshake. */
  function refused(used: string, code: string) {
    if (code === 'unauthorized' && used === held.token) held = { token: used, renewAt: 0 };
    if (code === 'session_replaced' && !closed) listener.replaced();
  }

  async function attempt<T>(call: Call, isFirst: boolean): Promise<T> {
    const used = await token();
    try {
      return await http<T>({ ...call, token: used });
    } catch (error) {
      if (error instanceof ApiError) refused(used, error.code);
      if (isFirst && hasCode(error, 'unauthorized')) return attempt(call, false);
      throw error;
    }
  }

  return {
    token,
    refused,
    call: <T>(call: Call) => attempt<T>(call, true),
    close() {
      closed = true;
    },
  };
}
