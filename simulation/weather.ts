import { MINUTE, SECOND } from '@partner/domain/rules/time';
import type { Dice } from './dice.ts';
import type { Phone } from './phone.ts';
import { FAULTS } from './radio.ts';

const FAULTY_REQUESTS = 0.15;

export type Tally = Record<string, number>;

/** What befalls one phone over a shift. Each mishap is counted in `tally`. */
export function createWeather(phone: Phone, dice: Dice, tally: Tally) {
  const requestDice = dice.fork();
  const count = (mishap: string) => (tally[mishap] = (tally[mishap] ?? 0) + 1);
  let signalReturnsAt = Infinity;

  phone.radio.fault = () => {
    if (!requestDice.chance(FAULTY_REQUESTS)) return undefined;
    const fault = requestDice.pick(FAULTS);
    count(fault);
    return fault;
  };

  const mishaps: [name: string, everyMs: number, happen: () => unknown][] = [
    [
      'dead_zone',
      4 * MINUTE,
      () => {
        phone.setSignal(false, { unnoticed: dice.chance(0.5) });
        signalReturnsAt = phone.steady() + dice.between(10, 120) * SECOND;
      },
    ],
    ['dead_socket', 4 * MINUTE, () => phone.radio.loseSocket()],
    ['pocketed', MINUTE, () => phone.pocket()],
    ['app_restart', 5 * MINUTE, () => phone.launch()],
    ['clock_change', 10 * MINUTE, () => (phone.clockErrorMs = dice.pick([-10, 0, 10]) * MINUTE)],
  ];

  return {
    async pass(ms: number) {
      if (phone.steady() >= signalReturnsAt) {
        signalReturnsAt = Infinity;
        phone.setSignal(true, { unnoticed: dice.chance(0.5) });
      }
      for (const [name, everyMs, happen] of mishaps) {
        if (!dice.chance(ms / everyMs)) continue;
        count(name);
        await happen();
      }
    },

    clear() {
      phone.radio.fault = () => undefined;
      phone.setSignal(true, { unnoticed: true });
    },
  };
}
