import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger } from '@nestjs/common';

type Job = () => Promise<unknown>;

/** Every process runs every job, so a job must claim its work in the database. */
@Injectable()
export class Scheduler {
  private readonly logger = new Logger(Scheduler.name);
  private readonly jobs = new Map<string, { everyMs: number; job: Job }>();
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  every(name: string, everyMs: number, job: Job): void {
    this.jobs.set(name, { everyMs, job });
  }

  /** Each job runs at once, which catches up after downtime, and never overlaps itself. */
  start(): void {
    this.loops = [...this.jobs].map(([name, { everyMs }]) => this.repeat(name, everyMs));
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  async run(name: string): Promise<void> {
    const entry = this.jobs.get(name);
    if (!entry) throw new Error(`No job is named ${name}`);
    await entry.job();
  }

  private async repeat(name: string, everyMs: number): Promise<void> {
    while (!this.stopping.signal.aborted) {
      await this.run(name).catch((error: unknown) => this.logger.error(error, `job ${name}`));
      // A signal of its own, because Node warns when one signal has more than ten listeners.
      await sleep(everyMs, null, { signal: AbortSignal.any([this.stopping.signal]) }).catch(() => null);
    }
  }
}
