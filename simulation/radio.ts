import { sendByFetch } from '../mobile/services/api/fetch-sender.ts';
import type { HttpAnswer, HttpRequest, Link, LinkListener, Network } from '../mobile/services/device.ts';
import { connectSocket } from '../mobile/services/realtime/socket-link.ts';
import type { World } from './world.ts';

export const FAULTS = [
  'dropped',
  'reply_lost',
  'hangs',
  'doubled',
  'bad_gateway',
  'unavailable',
  'busy',
  'portal',
  'empty',
  'stale_token',
] as const;
export type Fault = (typeof FAULTS)[number];

const CANNED: Partial<Record<Fault, HttpAnswer>> = {
  bad_gateway: { status: 502, body: '<h1>Bad Gateway</h1>' },
  unavailable: { status: 503, body: '{"code":"unavailable"}' },
  busy: { status: 429, body: '{"code":"too_many_requests","retryAfterMs":4000}' },
  empty: { status: 200, body: '' },
  portal: { status: 200, body: '<form>Sign in to this Wi-Fi</form>' },
};

const KEEP_ALIVE_MS = 10_000;
const never = () => new Promise<never>(() => undefined);

/** A phone's way to the backend: real HTTP and a real socket, with faults put in between. */
export class Radio {
  /** Chooses what befalls a request, such as `POST /pings` or `socket ping`. */
  fault: (route: string) => Fault | undefined = () => undefined;
  /** Every request that the app made, whatever became of it. */
  readonly routes: string[] = [];
  keepAlives = 0;
  hasSignal = true;
  socketsBlocked = false;
  private readonly links = new Map<Link, { listener: LinkListener; aliveAt: number }>();

  constructor(
    private readonly world: World,
    private readonly origin: string,
    private readonly photos: Map<string, Buffer>,
  ) {}

  /** The link dies and nobody tells the app, as in a pocket or a dead zone. */
  loseSocket() {
    const links = [...this.links.keys()];
    this.links.clear();
    for (const link of links) link.close();
  }

  setSignal(hasSignal: boolean) {
    this.hasSignal = hasSignal;
    if (!hasSignal) this.loseSocket();
  }

  /** The server's keep-alives run on real time, so the simulated ones are made here. */
  tick() {
    for (const entry of this.links.values()) {
      if (this.world.now() - entry.aliveAt < KEEP_ALIVE_MS) continue;
      entry.aliveAt = this.world.now();
      this.keepAlives++;
      entry.listener.alive();
    }
  }

  network(isRunning: () => boolean): Omit<Network, 'onChange'> {
    const carry = (request: HttpRequest, send: typeof sendByFetch) =>
      isRunning() ? this.carry(request, send) : never();
    return {
      origin: this.origin,
      send: (request) => carry(request, sendByFetch),
      upload: (request, { fields, file }) =>
        carry(request, (sent) => {
          const form = new FormData();
          for (const [name, value] of Object.entries(fields)) form.append(name, value);
          form.append(file.field, new Blob([new Uint8Array(this.photos.get(file.uri) ?? [])]), 'photo.jpg');
          return sendByFetch({ ...sent, body: form as never });
        }),
      connect: (token, listener) =>
        isRunning() ? this.connect(token, listener) : { ask: never, close: () => undefined },
    };
  }

  private async carry(request: HttpRequest, send: typeof sendByFetch): Promise<HttpAnswer> {
    const route = `${request.method} ${new URL(request.url).pathname.replace('/api', '')}`;
    const fault = this.faultOf(route);
    const canned = fault && CANNED[fault];
    if (canned) return canned;
    const headers =
      fault === 'stale_token' ? { ...request.headers, Authorization: 'Bearer stale' } : request.headers;
    return this.suffer(fault, () => send({ ...request, headers }));
  }

  private faultOf(route: string): Fault | undefined {
    this.routes.push(route);
    return this.hasSignal ? this.fault(route) : 'dropped';
  }

  private async suffer<T>(fault: Fault | undefined, send: () => Promise<T>): Promise<T> {
    if (fault === 'dropped') throw new Error('Network request failed');
    const copies = fault === 'doubled' ? [send(), send()] : [send()];
    const answers = await this.world.track(Promise.all(copies));
    if (fault === 'reply_lost') throw new Error('Connection reset');
    return fault === 'hangs' ? never() : (answers.at(-1) as T);
  }

  private connect(token: string, listener: LinkListener): Link {
    if (!this.hasSignal || this.socketsBlocked) {
      queueMicrotask(() => listener.closed('transport error'));
      return { ask: never, close: () => undefined };
    }
    let answered!: () => void;
    void this.world.track(new Promise<void>((resolve) => (answered = resolve)));
    const link = connectSocket(this.origin, token, {
      alive: () => undefined,
      opened: () => (answered(), listener.opened()),
      event: (name, payload) => void (this.links.has(link) && listener.event(name, payload)),
      closed: (reason) => (answered(), void (this.links.delete(link) && listener.closed(reason))),
    });
    const close = link.close;
    link.close = () => (answered(), this.links.delete(link), close());
    this.links.set(link, { listener, aliveAt: this.world.now() });
    return {
      close: link.close,
      ask: (event, body) =>
        this.links.has(link)
          ? this.suffer(this.faultOf(`socket ${event}`), () => link.ask(event, body))
          : never(),
    };
  }
}
