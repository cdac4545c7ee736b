import { randomUUID } from 'node:crypto';
import type { Tokens } from '@partner/domain/contract/auth';
import type { Point } from '@partner/domain/rules/geo';
import { createServices } from '../mobile/services/create-services.ts';
import type { Alert, Device } from '../mobile/services/device.ts';
import type { Notice, ReadinessProblem } from '../mobile/services/state.ts';
import type { Services } from '../mobile/services/types.ts';
import { AndroidStorage } from './android-storage.ts';
import { Gps } from './gps.ts';
import { Radio } from './radio.ts';
import type { World } from './world.ts';

/** An Android phone that runs the app's real services. Its storage outlives the app, and a pocket freezes its timers. */
export class Phone {
  app!: Services;
  readonly storage = new AndroidStorage();
  readonly photos = new Map<string, Buffer>();
  readonly radio: Radio;
  readonly gps: Gps;
  readonly notices: Notice[] = [];
  readonly prompts: string[] = [];
  readonly ringing = new Map<Alert['kind'], Alert>();
  secret: string | null = null;
  clockErrorMs = 0;
  inFront = true;
  muted = false;
  batteryProblems: ReadinessProblem[] = [];
  private run: {
    timers: Set<{ at: number; fire(): void }>;
    front?(): void;
    signal?(on: boolean): void;
  } | null = null;

  constructor(
    private readonly world: World,
    position: Point,
    origin: string = world.service.url,
  ) {
    this.radio = new Radio(world, origin, this.photos);
    this.gps = new Gps(position, this);
    world.inhabitants.add(this);
  }

  get state() {
    return this.app.store.getState();
  }

  wall = () => this.world.now() + this.clockErrorMs;
  steady = () => this.world.now();

  /** Starts the app, killing it first if it runs. */
  async launch() {
    this.kill();
    this.inFront = true;
    this.app = createServices(this.device());
    this.app.onNotice((notice) => this.notices.push(notice));
    await this.world.settle();
  }

  kill() {
    this.run = null;
    this.gps.kill();
    this.radio.loseSocket();
  }

  async signIn({ id, token, refreshToken }: { id: string } & Omit<Tokens, 'partnerId'>) {
    await this.app.session.adopt({ partnerId: id, token, refreshToken });
    await this.world.settle();
  }

  pocket() {
    this.inFront = false;
  }

  takeOut() {
    if (this.inFront) return;
    this.inFront = true;
    this.run?.front?.();
  }

  /** In a dead zone the system often goes on claiming a connection, which `unnoticed` imitates. */
  setSignal(hasSignal: boolean, { unnoticed = false } = {}) {
    this.radio.setSignal(hasSignal);
    if (!unnoticed) this.run?.signal?.(hasSignal);
  }

  tick() {
    this.radio.tick();
    const timers = this.run?.timers;
    for (const timer of this.inFront && timers ? [...timers] : []) {
      if (timer.at <= this.world.now() && timers?.delete(timer)) timer.fire();
    }
    this.gps.tick();
  }

  private device(): Device {
    const run: Phone['run'] = { timers: new Set() };
    this.run = run;
    const isRunning = () => this.run === run;
    // Nothing of a killed app may touch the phone again.
    const whileRunning =
      <Args extends unknown[], T>(work: (...args: Args) => T | Promise<T>) =>
      async (...args: Args): Promise<T> =>
        isRunning() ? work(...args) : new Promise<never>(() => undefined);
    const { storage, photos } = this;
    return {
      time: {
        wall: this.wall,
        steady: this.steady,
        after: (ms, fire) => {
          const timer = { at: this.world.now() + ms, fire };
          run.timers.add(timer);
          return () => void run.timers.delete(timer);
        },
      },
      newId: randomUUID,
      storage: {
        getItem: whileRunning((key) => storage.getItem(key)),
        setItem: whileRunning((key, value) => storage.setItem(key, value)),
        removeItem: whileRunning((key) => storage.removeItem(key)),
        getAllKeys: whileRunning(() => storage.getAllKeys()),
      },
      secrets: {
        read: whileRunning(() => this.secret),
        write: whileRunning((value) => void (this.secret = value)),
        clear: whileRunning(() => void (this.secret = null)),
      },
      photos: {
        keep: async (id, uri) => void photos.set(id, photos.get(uri) ?? Buffer.alloc(0)),
        open: async (id) => (photos.has(id) ? id : null),
        discard: async (id) => void photos.delete(id),
        clearCache: async () => undefined,
      },
      network: { ...this.radio.network(isRunning), onChange: (handler) => void (run.signal = handler) },
      location: this.gps.source(isRunning),
      notifier: {
        prepare: async () => void this.prompts.push('notifications'),
        isMuted: async () => this.muted,
        ring: whileRunning((alert) => void this.ringing.set(alert.kind, alert)),
        dismiss: whileRunning((kind) => void this.ringing.delete(kind)),
      },
      settings: {
        brand: null,
        batteryProblems: async () => this.batteryProblems,
        open: async (problem) => void this.prompts.push(`settings for ${problem}`),
      },
      isInFront: () => this.inFront,
      onFront: (handler) => void (run.front = handler),
    };
  }
}
