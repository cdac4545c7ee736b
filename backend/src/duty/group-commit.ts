import { setImmediate as letRequestsArrive, setTimeout as sleep } from 'node:timers/promises';

/** A write costs nearly as much for one caller as for several, so small ones get a quarter of the time at most. */
const REST_PER_WRITE = 3;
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
  private restUntil = 0;

  constructor(
    private readonly write: (inputs: In[]) => Promise<(Out | undefined)[]>,
    private readonly maxSize: number,
    private readonly sizeOf: (input: In) => number,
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
      await letRequestsArrive();
      // Node accepts one connection a turn of its loop, so writing on every turn would also keep new callers out.
      while (this.waiting.length < CALLERS_THAT_END_A_REST && performance.now() < this.restUntil)
        await sleep(1);
      const group = this.nextGroup();
      const start = performance.now();
      try {
        const outputs = await this.write(group.map(({ input }) => input));
        group.forEach(({ resolve }, index) => resolve(outputs[index]));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
      const end = performance.now();
      this.restUntil = end + Math.min((end - start) * REST_PER_WRITE, LONGEST_REST_MS);
    }
    this.writing = false;
  }

  private nextGroup(): Waiting<In, Out>[] {
    let size = 0;
    const full = this.waiting.findIndex(({ input }) => (size += this.sizeOf(input)) >= this.maxSize);
    return this.waiting.splice(0, full < 0 ? this.waiting.length : full + 1);
  }
}
