import { HOUR } from '@partner/domain/rules/time';
import { http, isRefusal, newKey, type HttpRequest } from './http';
import { readAgain } from './query-client';
import { expireSession, session } from './session';

export type Query = Record<string, string | number | boolean | null | undefined>;

/** Empty values are left out. */
export function withQuery(path: string, query: Query = {}): string {
  const given = Object.entries(query).filter(([, value]) => value != null && value !== '');
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return search ? `${path}?${search}` : path;
}

async function authorised<T>(path: string, request: HttpRequest = {}): Promise<T> {
  const token = session.get()?.token;
  try {
    return await http<T>(path, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    if (isRefusal(error, 'unauthorized')) expireSession(token);
    throw error;
  }
}

/** The keys of writes not yet seen to succeed. The same write again reuses its key; an edited one gets a new key. */
const unsettled = new Map<string, { key: string; triedAt: number }>();

/** After this long without a try, the same write is taken to be meant a second time. */
const RETRY_WINDOW_MS = HOUR;

function keyFor(action: string): string {
  const last = unsettled.get(action);
  const key = last && Date.now() - last.triedAt < RETRY_WINDOW_MS ? last.key : newKey();
  unsettled.set(action, { key, triedAt: Date.now() });
  return key;
}

const contentOf = (body: unknown) =>
  body instanceof FormData
    ? [...body].map(([name, part]) => [name, part instanceof File ? [part.name, part.size] : part])
    : body;

const UNANSWERED =
  'The server did not answer, so this may or may not have gone through. It is safe to send it again unchanged.';

const write =
  (method: HttpRequest['method']) =>
  async <T = unknown>(path: string, body?: unknown, options: { key?: string } = {}): Promise<T> => {
    const action = JSON.stringify([method, path, contentOf(body)]);
    const key = options.key ?? keyFor(action);
    try {
      const answer = await authorised<T>(path, { method, body, headers: { 'Idempotency-Key': key } });
      unsettled.delete(action);
      return answer;
    } catch (error) {
      if (isRefusal(error, 'unreachable')) error.message = UNANSWERED;
      throw error;
    } finally {
      void readAgain();
    }
  };

const file = (path: string) => authorised<File>(path, { file: true });

/** The staff client. After each write, whatever the page shows is read again. */
export const api = {
  get: <T>(path: string, query?: Query) => authorised<T>(withQuery(path, query)),
  /** A POST that changes nothing. */
  ask: <T>(path: string, body: unknown) => authorised<T>(path, { method: 'POST', body }),
  post: write('POST'),
  put: write('PUT'),
  patch: write('PATCH'),
  delete: write('DELETE'),
  file,
  async download(path: string, name?: string): Promise<void> {
    const content = await file(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = name ?? content.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  },
};

/** Signs this browser out even when the server cannot be told. */
export function signOut(): void {
  authorised('/ops/auth/sign-out', { method: 'POST' }).catch(() => {});
  session.set(null);
}
