import offerSound from '@/assets/sounds/offer.wav';
import type { Alert, Notifier } from '@/services/device';
import { ignore } from '@/services/ignore';
import { VIBRATION } from './alert-pattern';

let sound: HTMLAudioElement | undefined;
let ringing: Alert['kind'] | null = null;

/** A browser allows sound and vibration only on a page that the visitor has touched. */
function vibrate(pattern: number[]) {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
}

export const notifier: Notifier = {
  prepare: async () => undefined,
  isMuted: async () => false,

  async ring({ kind }, { alertSound, alertVibration }) {
    ringing = kind;
    if (alertVibration) vibrate(VIBRATION);
    if (!alertSound) return;
    sound ??= new Audio(offerSound);
    sound.currentTime = 0;
    sound.play().catch(ignore);
  },

  async dismiss(kind) {
    if (ringing !== kind) return;
    ringing = null;
    sound?.pause();
    vibrate([]);
  },
};
