import { z } from 'zod';
import type { Rates } from '../rules/pay.ts';
import { parseContactPhone } from '../rules/phone.ts';
import { typed, type IsoTime } from './fields.ts';

const whole = (min: number, max: number) => z.number().int().min(min).max(max);

/** `PUT /ops/settings` takes any subset. */
export const settingsBody = z
  .object({
    basePay: whole(0, 100_000),
    perKm: whole(0, 10_000).refine((paise) => paise % 10 === 0, 'not_tens_of_paise'),
    roadFactor: z.number().min(1).max(3),
    secondOfferAfterS: whole(0, 30),
    roundEveryS: whole(1, 60),
    offersPerRound: whole(1, 50),
    helpline: typed(parseContactPhone).nullable(),
    trailDays: whole(1, 365),
    erasureDays: whole(1, 3650),
  })
  .partial();
export type Settings = Required<z.output<typeof settingsBody>>;

/** `GET /config`: what any client may know before signing in. */
export interface PublicConfig extends Rates {
  demo: boolean;
  helpline: string | null;
  mapboxToken: string | null;
  passkeys: boolean;
  erasureDays: number;
  serverTime: IsoTime;
}
