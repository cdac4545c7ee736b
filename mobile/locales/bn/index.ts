import * as account from './account';
import { alerts } from './alerts';
import * as common from './common';
import { dashboard } from './dashboard';
import * as delivery from './delivery';
import * as money from './money';
import * as support from './support';

export const bn = {
  account: account.account,
  alerts,
  common: common.common,
  dashboard,
  delivery: delivery.delivery,
  money: money.money,
  support: support.support,
  refusals: {
    ...common.refusals,
    ...delivery.refusals,
    ...account.refusals,
    ...money.refusals,
    ...support.refusals,
  },
  causes: { ...common.causes, ...account.causes, ...money.causes, ...support.causes },
};
