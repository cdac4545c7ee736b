import type { TimeSource } from '../device';
import { ignore } from '../ignore';

export type Timers = ReturnType<typeof createTimers>;

/** Android freezes timers in the background, so these can also be run by the clock, from the location task. */
export function createTimers(time: TimeSource) {
  const pending = new Set<{ isDue(): boolean; fire(): void }>();

  function after(ms: number, run: () => void) {
    const [wall, steady] = [time.wall(), time.steady()];
    const timer = {
      isDue: () => Math.max(time.wall() - wall, time.steady() - steady) >= ms,
      fire: () => cancel() && run(),
    };
    const stop = time.after(ms, timer.fire);
    function cancel() {
      stop();
      return pending.delete(timer);
    }
    pending.add(timer);
    return cancel;
  }

  return {
    after,

    catchUp() {
      for (const timer of [...pending]) if (timer.isDue()) timer.fire();
    },

    /** Waits until `work` settles, but no longer than `ms`. The work carries on. */
    within: (ms: number, work: Promise<unknown>) =>
      new Promise<void>((resolve) => {
        const cancel = after(ms, resolve);
        void work.catch(ignore).then(() => {
          cancel();
          resolve();
        });
      }),

    /** A timer that is set again and again. Setting it cancels the time set before. */
    alarm(run: () => void) {
      let cancel: () => void = ignore;
      return {
        set(ms: number) {
          cancel();
          cancel = after(ms, run);
        },
        clear: () => cancel(),
      };
    },
  };
}
