import { MINUTE } from '@partner/domain/rules/time';
import type { Device } from '../device';
import type { Access } from '../session/access';
import type { Api } from '../types';
import { ApiError, isRefusal, receipt } from './api-error';
import { TIME_OUT_MS, type Call, type Http } from './http';

/** After this long, the same request again is a new wish and no longer a retry. */
const RETRY_WINDOW_MS = 10 * MINUTE;

/** `access` is null while nobody is signed in. */
export function createApi(device: Device, http: Http, access: Access | null): Api {
  const unanswered = new Map<string, { key: string; at: number }>();

  const authorised: Http = (call) =>
    access ? access.call(call) : Promise.reject(new ApiError('unauthorized', 401));

  async function keyed<T>(call: Call, send = authorised): Promise<T> {
    if (call.key) return send(call);
    const wish = JSON.stringify([call.path, call.body, call.upload]);
    const earlier = unanswered.get(wish);
    const at = device.time.steady();
    const key = earlier && at - earlier.at < RETRY_WINDOW_MS ? earlier.key : device.newId();
    unanswered.set(wish, { key, at });
    try {
      const answer = await send<T>({ ...call, key });
      unanswered.delete(wish);
      return answer;
    } catch (error) {
      if (isRefusal(error)) unanswered.delete(wish);
      throw error;
    }
  }

  return {
    async get(path, query = {}) {
      const given = Object.entries(query).flatMap(([name, value]) =>
        value == null ? [] : [[name, String(value)]],
      );
      const search = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
      return receipt(await authorised({ method: 'GET', path: path + search }));
    },
    post: (path, body = {}, { anonymous, key } = {}) =>
      anonymous
        ? keyed({ method: 'POST', path, body, key, timeOutMs: TIME_OUT_MS.signIn }, http)
        : keyed({ method: 'POST', path, body, key }),
    put: async (path, body) => receipt(await authorised({ method: 'PUT', path, body })),
    delete: (path) => authorised({ method: 'DELETE', path }),
    upload: async (path, upload) => receipt(await keyed({ method: 'POST', path, upload, key: upload.key })),

    async imageSource(url) {
      // Without signal there is no token to be had, and the picture may still be in the cache.
      const token = await access?.token().catch(() => '');
      return {
        uri: device.network.origin + url,
        headers: { Authorization: `Bearer ${token}` },
        cacheKey: url,
      };
    },
  };
}
