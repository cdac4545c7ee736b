import type { Point } from '@partner/domain/rules/geo';
import { PING_EVERY_MS } from '@partner/domain/rules/pings';
import type { LocationSource, RawFix } from '../mobile/services/device.ts';
import type { LocationProblem } from '../mobile/services/state.ts';

/** Location as Android gives it: a task that starts only in front, and then delivers a fix each interval. */
export class Gps {
  accuracyM = 10;
  problem: LocationProblem | null = null;
  backgroundGranted = true;
  /** Set for a phone that ignores the interval asked of it, as iOS does. */
  forcedIntervalMs: number | null = null;
  intervalMs: number | null = null;
  private nextAt = 0;
  private handler?: (fixes: RawFix[]) => Promise<void>;

  constructor(
    public position: Point,
    private readonly phone: { inFront: boolean; prompts: string[]; wall(): number; steady(): number },
  ) {}

  deliver(changes: Partial<RawFix> = {}) {
    const { position, accuracyM, phone } = this;
    void this.handler?.([
      { ...position, accuracyM, speed: null, mocked: false, timestamp: phone.wall(), ...changes },
    ]);
  }

  tick() {
    if (!this.intervalMs || this.problem || this.phone.steady() < this.nextAt) return;
    this.nextAt = this.phone.steady() + (this.forcedIntervalMs ?? this.intervalMs);
    this.deliver();
  }

  kill() {
    this.intervalMs = null;
    this.handler = undefined;
  }

  source(isRunning: () => boolean): LocationSource {
    return {
      problem: async () => this.problem,
      request: async () => (this.phone.prompts.push('location'), this.problem),
      worksInBackground: async () => this.backgroundGranted,
      requestBackground: async () => void this.phone.prompts.push('background'),
      onFixes: (handler) => void (this.handler = handler),
      start: async (cadence) => {
        if (!isRunning() || !this.phone.inFront)
          throw new Error('A foreground service cannot start in the background');
        if (!this.intervalMs) this.phone.prompts.push('service');
        this.intervalMs = PING_EVERY_MS[cadence];
        this.nextAt = 0;
        this.tick();
      },
      stop: async () => void (isRunning() && (this.intervalMs = null)),
    };
  }
}
