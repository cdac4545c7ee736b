import { DAY, HOUR, indiaWeek, shiftDay, startOfIndiaDay } from '@partner/domain/rules/time';

export const UPI = { kind: 'upi', upiId: 'rahim@okaxis' };
export const BANK = {
  kind: 'bank',
  holderName: 'রহিম শেখ',
  accountNumber: '000123456789012',
  ifsc: 'SBIN0001234',
};
export const WALLET = { kind: 'wallet', walletPhone: '9832012345', walletProvider: 'Sample Wallet' };
export const PAID = { status: 'paid', reference: 'UTR123456789012' };
export const FAILED = { status: 'failed', failReason: 'Account closed' };

export const adjust = (admin, partner, amount, reason = 'Test credit') =>
  admin.post(`/ops/partners/${partner.id}/adjustments`, { amount, reason });

export const balanceOf = async (partner) => (await partner.get('/earnings/summary')).balance;

export const payoutsOf = async (partner) => (await partner.get('/payouts')).items;

/** An approved partner with a balance and a payout method, who can `withdraw(paise)` and get the whole answer. */
export async function funded(service, amount, method = UPI, details = {}) {
  const partner = await service.partner(details);
  if (amount) await adjust(service.admin, partner, amount);
  const { id: methodId } = await partner.post('/payout-methods', method);
  const withdraw = (paise, options?) =>
    partner.send('POST', '/payouts', { methodId, amount: paise }, options);
  return Object.assign(partner, { methodId, withdraw });
}

/** Moves the clock into the next week, to `hours` after Monday 00:00 India time. Gives that Monday. */
export function toNextWeek(service, hours = 0) {
  const monday = shiftDay(indiaWeek(service.clock.now()), 7);
  service.clock.set(startOfIndiaDay(monday).getTime() + hours * HOUR);
  return monday;
}

/** Long enough for every payout method to stop being new. */
export const passADay = (service) => service.clock.advance(DAY + 1000);

/** The rider carries a new order as far as `last`. */
export async function ride(service, rider, changes = {}, last = 'delivered') {
  await rider.goOnline();
  const order = await service.admin.createOrder(changes);
  await rider.carry(order, last);
  await rider.setOnline(false);
  return order;
}
