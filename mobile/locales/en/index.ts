import { CAUSES, REFUSALS, type RefusalCode } from '@partner/domain/refusals/catalog';
import { account } from './account';
import { alerts } from './alerts';
import { common } from './common';
import { dashboard } from './dashboard';
import { delivery } from './delivery';
import { money } from './money';
import { support } from './support';

/** The server's own English messages serve the app too. */
const refusals = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, [, message]]) => [code, message]),
) as Record<RefusalCode, string>;

export const en = { account, alerts, common, dashboard, delivery, money, support, refusals, causes: CAUSES };
