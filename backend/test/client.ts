import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';

/** An outside program talking to the API. Works against any running service. */
export class Client {
  token = '';
  /** Every body and event received, for checking what leaks. */
  readonly heard: unknown[] = [];
  private readonly sockets: Socket[] = [];

  constructor(readonly url: string) {}

  /** Gives `{ status, body, headers }` and never throws for a refusal. */
  async send(method, path, body?, { key = randomUUID(), renew = true } = {}) {
    const form = body instanceof FormData;
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(key && method === 'POST' && { 'idempotency-key': key }),
        ...(body !== undefined && !form && { 'content-type': 'application/json' }),
      },
      body: form || body === undefined ? body : JSON.stringify(body),
    });
    const json = response.headers.get('content-type')?.includes('json');
    const answer = json ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (renew && answer.code === 'unauthorized' && (await this.renew()))
      return this.send(method, path, body, { key, renew: false });
    this.heard.push(answer);
    return { status: response.status, body: answer, headers: response.headers };
  }

  /** Gives the body, and throws for a refusal. */
  async ok(method, path, body?, options?) {
    const answer = await this.send(method, path, body, options);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get(path) {
    return this.ok('GET', path);
  }

  post(path, body?, options?) {
    return this.ok('POST', path, body, options);
  }

  /** A socket whose `next(event)` gives that event's next unread payload. */
  async connect({ acknowledge = true } = {}) {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
    });
    this.sockets.push(socket);
    const unread = new Map();
    socket.onAny((event, payload, reply) => {
      this.heard.push(payload);
      unread.set(event, [...(unread.get(event) ?? []), payload]);
      if (acknowledge) reply?.();
    });
    await new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(null)).once('connect_error', reject),
    );
    const next = async (event) => {
      while (!unread.get(event)?.length) await new Promise((resolve) => socket.once(event, resolve));
      return unread.get(event).shift();
    };
    return Object.assign(socket, { next });
  }

  disconnect() {
    for (const socket of this.sockets.splice(0)) socket.disconnect();
  }

  /** Gets a new token after a test has moved the clock past the old one's end. */
  protected async renew() {
    return false;
  }
}
