import { setImmediate as letRequestsArrive, setTimeout as sleep } from 'node:timers/promises';
import { giveWay } from '../database/give-way.ts';

/** A write costs nearly as much for one caller as for several, so small ones get an eighth of the time at most. */
const REST_PER_WRITE = 7;
const LONGEST_REST_MS = 20;
const CALLERS_THAT_END_A_REST = 16;

interface Waiting<In, Out> {
  input: In;
  resolve(output: Out | undefined): void;
  reject(error: unknown): void;
}

/** Writes all that arrived during the last write in one go, and answers each caller after that commit. */
export class GroupCommit<In, Out> {
  private readonly waiting: Waiting<In, Out>[] = [];
  private writing = false;
  private last = { endedAt: 0, tookMs: 0 };

  constructor(
    private readonly write: (inputs: In[]) => Promise<(Out | undefined)[]>,
    private readonly maxSize: number,
    private readonly sizeOf: (input: In) => number,
    private readonly writeBlocks: boolean,
  ) {}

  add(input: In): Promise<Out | undefined> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ input, resolve, reject });
      if (!this.writing) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.writing = true;
    while (this.waiting.length > 0) {
      await this.rest();
      const group = this.waiting.splice(0, this.callersThatFill() ?? this.waiting.length);
      const start = performance.now();
      try {
        const outputs = await this.write(group.map(({ input }) => input));
        group.forEach(({ resolve }, index) => resolve(outputs[index]));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
      const endedAt = performance.now();
      this.last = { endedAt, tookMs: endedAt - start };
    }
    this.writing = false;
  }

  /** Node accepts one connection a turn of its loop, so writing on every turn would keep new callers out. */
  private async rest(): Promise<void> {
    await letRequestsArrive();
    const longestMs = this.last.tookMs * REST_PER_WRITE;
    // Backlogs fill a group with few callers. They have waited long already, and an offer must not wait for them.
    if ((this.callersThatFill() ?? Infinity) < CALLERS_THAT_END_A_REST) return giveWay(longestMs);
    const until = this.last.endedAt + Math.min(longestMs, LONGEST_REST_MS);
    while (this.waiting.length < CALLERS_THAT_END_A_REST && performance.now() < until) await sleep(1);
    if (!this.writeBlocks) return;
    // Nobody is read during such a write, so callers are taken in first, for as long as each turn brings more.
    for (let seen = 0; this.waiting.length > seen && !this.callersThatFill(); await letRequestsArrive())
      seen = this.waiting.length;
  }

  private callersThatFill(): number | null {
    let size = 0;
    return this.waiting.findIndex(({ input }) => (size += this.sizeOf(input)) >= this.maxSize) + 1 || null;
  }
}
