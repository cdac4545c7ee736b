import { Mutex } from 'async-mutex';
import type { Alert, Notifier } from '../device';
import { ignore } from '../ignore';
import type { Preferences } from '../state';

export type Alerts = ReturnType<typeof createAlerts>;

/** A failed alert must not stop the offer from showing, so nothing here rejects. */
export function createAlerts(notifier: Notifier, preferences: () => Preferences) {
  // In turn, or a dismissal could overtake the alert that it is meant for.
  const lock = new Mutex();
  const inTurn = (work: () => Promise<void>) => void lock.runExclusive(work).catch(ignore);
  return {
    prepare: () => notifier.prepare(preferences()).catch(ignore),
    ring: (alert: Alert) => inTurn(() => notifier.ring(alert, preferences())),
    dismiss: (kind: Alert['kind']) => inTurn(() => notifier.dismiss(kind)),
    isMuted: () => notifier.isMuted(preferences()).catch(() => false),
  };
}
