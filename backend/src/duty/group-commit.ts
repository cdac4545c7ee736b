import { setImmediate as letRequestsArrive } from 'node:timers/promises';

interface Waiting<In, Out> {
  input: In;
  resolve(output: Out | undefined): void;
  reject(error: unknown): void;
}

/** Writes all that arrived during the last write in one go, and answers each caller after that commit. */
export class GroupCommit<In, Out> {
  private readonly waiting: Waiting<In, Out>[] = [];
  private writing = false;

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
      const group = this.nextGroup();
      try {
        const outputs = await this.write(group.map(({ input }) => input));
        group.forEach(({ resolve }, index) => resolve(outputs[index]));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    this.writing = false;
  }

  private nextGroup(): Waiting<In, Out>[] {
    let size = 0;
    const full = this.waiting.findIndex(({ input }) => (size += this.sizeOf(input)) >= this.maxSize);
    return this.waiting.splice(0, full < 0 ? this.waiting.length : full + 1);
  }
}
