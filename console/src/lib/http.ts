import type { ErrorAnswer } from '@partner/domain/contract/fields';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export class ApiError extends Error {
  readonly code: ErrorAnswer['code'] | 'unreachable';

  /** `status` is 0 when no answer came, and `answer` is null when something other than the service answered. */
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer | null,
  ) {
    super(answer?.message ?? 'The server did not answer. Check the connection and try again.');
    this.code = answer?.code ?? 'unreachable';
  }
}

export const isRefusal = (error: unknown, code: ApiError['code']): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** JSON, or FormData for multipart. */
  body?: unknown;
  headers?: Record<string, string>;
  file?: boolean;
}

/** Takes a path under /api, or an address that the server gave, which starts with /api already. */
const addressOf = (path: string) => (path.startsWith('/api/') ? path : `/api${path}`);

function fileFrom(response: Response, content: Blob): File {
  const name = /filename="?([^";]+)/.exec(response.headers.get('content-disposition') ?? '')?.[1];
  return new File([content], name ?? 'download', { type: content.type });
}

/** One call with no session, as public pages make them. Staff pages use `api`. */
export async function http<T>(path: string, { method, body, headers, file }: HttpRequest = {}): Promise<T> {
  const multipart = body instanceof FormData;
  const json = body !== undefined && !multipart;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), multipart || file ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await fetch(addressOf(path), {
      method,
      headers: { ...(json && { 'Content-Type': 'application/json' }), ...headers },
      body: multipart ? body : JSON.stringify(body),
      cache: 'no-store',
      signal: timeout.signal,
    });
    if (response.ok && file) return fileFrom(response, await response.blob()) as T;
    const answer = JSON.parse((await response.text()) || 'null');
    if (response.ok) return answer as T;
    throw new ApiError(response.status, answer?.code ? answer : null);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(0, null);
  } finally {
    clearTimeout(timer);
  }
}

/** `crypto.randomUUID` is missing on plain HTTP, which is how an office network may reach the console. */
export const newKey = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
