import type { ErrorAnswer } from '@partner/domain/contract/fields';
import { SECOND } from '@partner/domain/rules/time';
import type { HttpAnswer, HttpRequest, Network } from '../device';
import type { Timers } from '../time/timers';
import type { Upload } from '../types';
import { ApiError } from './api-error';

export const TIME_OUT_MS = { signIn: 10 * SECOND, call: 15 * SECOND, upload: 60 * SECOND };

export interface Call {
  method: HttpRequest['method'];
  path: string;
  body?: object;
  upload?: Upload;
  key?: string;
  token?: string;
  timeOutMs?: number;
}

export type Http = <T>(call: Call) => Promise<T>;

/** A page from a proxy or a Wi-Fi portal is no verdict of ours, and must never make a queue drop anything. */
function read({ status, body }: HttpAnswer): unknown {
  let answer: Partial<ErrorAnswer> | null | undefined;
  try {
    answer = body === '' ? undefined : JSON.parse(body);
  } catch {
    throw status === 413 ? new ApiError('too_large', status) : new ApiError('unreachable');
  }
  if (status >= 200 && status < 300) return answer;
  throw typeof answer?.code === 'string'
    ? new ApiError(answer.code, status, answer)
    : new ApiError('unreachable');
}

export function createHttp(network: Network, timers: Timers): Http {
  return async <T>({ method, path, body, upload, key, token, timeOutMs }: Call) => {
    const abort = new AbortController();
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (key) headers['Idempotency-Key'] = key;
    if (body) headers['Content-Type'] = 'application/json';
    const url = `${network.origin}/api${path}`;
    const request = { method, url, headers, body: body && JSON.stringify(body), signal: abort.signal };

    const answer = await new Promise<HttpAnswer>((resolve, reject) => {
      const cancel = timers.after(timeOutMs ?? (upload ? TIME_OUT_MS.upload : TIME_OUT_MS.call), () => {
        reject(new ApiError('timeout'));
        abort.abort();
      });
      (upload ? network.upload(request, upload) : network.send(request))
        .then(resolve, () => reject(new ApiError('unreachable')))
        .finally(cancel);
    });
    return read(answer) as T;
  };
}
