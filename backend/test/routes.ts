import { randomUUID } from 'node:crypto';
import { orderInput, PICKUP } from './actors.ts';
import { BANK, FAILED, WALLET } from './money.ts';

export type CallerName = 'nobody' | 'partner' | 'support' | 'operations' | 'admin';

const ANYONE: CallerName[] = ['nobody', 'partner', 'support', 'operations', 'admin'];
const PARTNER: CallerName[] = ['partner'];
const STAFF: CallerName[] = ['support', 'operations', 'admin'];
const SUPPORT: CallerName[] = ['support', 'admin'];
const OPERATIONS: CallerName[] = ['operations', 'admin'];
const ADMIN: CallerName[] = ['admin'];

export const PASSWORD = 'a long enough one';

/** An undefined field is left out of the request, but still gets its turn with junk. */
const PAGE = { limit: '5', cursor: undefined };
const REASON = { reason: 'Test reason' };
const WEEK = { week: '2027-01-04' };
const NOW = new Date().toISOString();
const SIGN_IN = { phone: '9832400001', code: '123456' };
const POINTS = {
  pickupLat: PICKUP.lat,
  pickupLng: PICKUP.lng,
  dropLat: 25.03,
  dropLng: 88.16,
  tripKm: 4,
  polyline: null,
};
const FIX = { ...PICKUP, accuracyM: 10, recordedAt: NOW, mocked: false };
const CREDENTIAL = { id: 'AAAA', rawId: 'AAAA', type: 'public-key' };

/**
 * Every route, who may call it, and a well-formed query (for a GET) or body. A `{name}` in a path or a value is
 * that record of the walk's one partner. Routes run in this order, so one that ends a record comes after its readers.
 */
// prettier-ignore
export const ROUTES: Record<string, [allowed: CallerName[], input?: Record<string, unknown>]> = {
  'GET /health': [ANYONE],
  'GET /ready': [ANYONE],
  'GET /config': [ANYONE],
  'GET /track/{trackingToken}': [ANYONE],
  'GET /slip/{slipToken}': [ANYONE],
  'POST /slip/{slipToken}/return': [ANYONE],
  'POST /auth/otp/request': [ANYONE, { phone: SIGN_IN.phone }],
  'POST /auth/otp/verify': [ANYONE, SIGN_IN],
  'POST /auth/refresh': [ANYONE, { refreshToken: '{refreshToken}' }],
  'POST /auth/passkey/options': [ANYONE],
  'POST /auth/passkey/verify': [ANYONE, { ...CREDENTIAL, response: { clientDataJSON: 'AAAA', authenticatorData: 'AAAA', signature: 'AAAA' } }],
  'POST /ops/auth/sign-in': [ANYONE, { username: 'admin', password: 'demo' }],
  'POST /deletion-requests': [ANYONE, { ...SIGN_IN, phone: '{phone}' }],
  'GET /images/{chatImage}': [['partner', ...STAFF], { thumbnail: 'true' }],

  'GET /partner': [PARTNER],
  'GET /partner/state': [PARTNER],
  'GET /demo/guide': [PARTNER],
  'GET /documents': [PARTNER],
  'GET /passkeys': [PARTNER],
  'POST /passkeys/options': [PARTNER],
  'POST /passkeys': [PARTNER, { ...CREDENTIAL, response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' }, deviceName: 'Phone' }],
  'DELETE /passkeys/{passkey}': [PARTNER],
  'PUT /partner/presence': [PARTNER, { online: true }],
  'POST /pings': [PARTNER, { sentAt: NOW, pings: [{ id: randomUUID(), ...FIX, speed: 3, orderId: '{order}' }] }],
  'POST /offers/{offer}/accept': [PARTNER],
  'POST /offers/{offer}/reject': [PARTNER],
  'GET /orders': [PARTNER, { ...PAGE, day: '2027-01-04' }],
  'GET /orders/{order}': [PARTNER],
  'POST /orders/{order}/stage': [PARTNER, { stage: 'at_pickup', code: '1234', position: FIX, overrideReason: 'no_gps', occurredAt: NOW, sentAt: NOW }],
  'POST /orders/{order}/issues': [PARTNER, { reason: 'seller_closed', note: 'Shutter down' }],
  'GET /earnings': [PARTNER, { ...PAGE, ...WEEK }],
  'GET /earnings/summary': [PARTNER],
  'GET /incentives': [PARTNER, { ...PAGE, current: 'true' }],
  'GET /payouts': [PARTNER, PAGE],
  'GET /payouts/{payout}': [PARTNER],
  'POST /payouts': [PARTNER, { methodId: '{method}', amount: 10_000 }],
  'GET /payout-methods': [PARTNER],
  'POST /payout-methods': [PARTNER, { ...BANK, isDefault: true }],
  'PUT /payout-methods/{method}': [PARTNER, { ...WALLET, upiId: null }],
  'DELETE /payout-methods/{method}': [PARTNER],
  'GET /support/thread': [PARTNER],
  'GET /support/messages': [PARTNER, PAGE],
  'POST /support/messages': [PARTNER, { body: 'Hello', orderId: '{order}' }],
  'POST /support/read': [PARTNER, { number: 1 }],
  'GET /partner/deletion': [PARTNER],
  'POST /partner/deletion': [PARTNER],
  'POST /auth/sign-out': [PARTNER],
  'POST /orders/{order}/hand-back': [PARTNER, REASON],
  'POST /documents': [PARTNER, { kind: 'selfie' }],
  'PUT /partner': [PARTNER, { name: 'New Name', dob: '1995-04-12', vehicleType: 'scooter', vehicleNumber: 'WB66AB1234', pincode: '732101' }],
  'POST /partner/submit': [PARTNER],

  'GET /ops/auth/me': [STAFF],
  'POST /ops/auth/sign-out': [STAFF],
  'POST /ops/auth/password': [STAFF, { currentPassword: PASSWORD, password: PASSWORD }],
  'GET /ops/settings': [STAFF],
  'PUT /ops/settings': [ADMIN, { basePay: 2500, perKm: 800, roadFactor: 1.3, offersPerRound: 2, helpline: '03512 252000', trailDays: 30 }],
  'GET /ops/staff': [ADMIN],
  'POST /ops/staff': [ADMIN, { username: 'newcomer', password: PASSWORD, role: 'support' }],
  'PATCH /ops/staff/{member}': [ADMIN, { role: 'support', disabled: false }],
  'GET /ops/audit': [ADMIN, { ...PAGE, search: 'order', subjectId: '{order}' }],
  'POST /ops/sign-in-codes': [ADMIN, { phone: SIGN_IN.phone }],

  'GET /ops/live': [STAFF],
  'GET /ops/attention': [STAFF],
  'POST /ops/attention/{flag}/resolve': [STAFF, { ...REASON, amount: undefined }],
  'GET /ops/sellers': [OPERATIONS, { search: 'Sample' }],
  'GET /ops/orders': [STAFF, { ...PAGE, status: 'open', search: 'Sample' }],
  'GET /ops/orders/{order}': [STAFF],
  'GET /ops/orders/{order}/pings': [STAFF, PAGE],
  'POST /ops/orders/quote': [OPERATIONS, POINTS],
  'POST /ops/orders': [OPERATIONS, orderInput({ pickupArea: 'Mirchak', note: 'Ring twice', polyline: null })],
  'PATCH /ops/orders/{order}': [OPERATIONS, { ...POINTS, ...REASON, dropAddress: 'Green gate', customerPhone: '9832055503' }],
  'POST /ops/orders/{order}/show-code': [STAFF],
  'POST /ops/orders/{order}/unlock': [STAFF, REASON],
  'POST /ops/orders/{order}/confirm': [STAFF, { ...REASON, stage: 'picked_up' }],
  'POST /ops/orders/{order}/release': [OPERATIONS, { ...REASON, force: true }],
  'POST /ops/orders/{order}/reoffer': [OPERATIONS, REASON],
  'POST /ops/orders/{order}/fail': [OPERATIONS, REASON],
  'POST /ops/orders/{order}/cancel': [OPERATIONS, REASON],

  'GET /ops/support/summary': [SUPPORT],
  'GET /ops/support/threads': [SUPPORT, { ...PAGE, state: 'waiting' }],
  'GET /ops/support/threads/{partner}': [SUPPORT],
  'GET /ops/support/threads/{partner}/messages': [SUPPORT, PAGE],
  'POST /ops/support/threads/{partner}/messages': [SUPPORT, { body: 'Hello', orderId: '{order}' }],
  'POST /ops/support/threads/{partner}/answered': [SUPPORT, { number: 1 }],

  'GET /ops/partners': [OPERATIONS, { ...PAGE, status: 'pending', search: 'Sample' }],
  'GET /ops/partners/{partner}': [OPERATIONS],
  'POST /ops/documents/{document}/review': [OPERATIONS, { state: 'rejected', rejectReason: 'Blurred' }],
  'POST /ops/partners/{partner}/status': [OPERATIONS, { status: 'suspended', ...REASON }],
  'GET /ops/partners/{partner}/ledger': [OPERATIONS, PAGE],
  'POST /ops/partners/{partner}/adjustments': [OPERATIONS, { amount: 100, ...REASON, orderId: undefined }],
  'GET /ops/statement': [OPERATIONS, { ...WEEK, ...PAGE, search: 'Sample' }],
  'GET /ops/statement/totals': [OPERATIONS, WEEK],
  'GET /ops/statement/csv': [OPERATIONS, WEEK],
  'GET /ops/incentives': [OPERATIONS, PAGE],
  'POST /ops/incentives': [OPERATIONS, { title: 'Peak', rule: 'peak_hours', target: 5, bonus: 5000, windows: [{ from: '18:00', to: '21:00' }], startsAt: NOW, endsAt: '2099-01-01T00:00:00Z' }],
  'POST /ops/incentives/{incentive}/end': [OPERATIONS],
  'GET /ops/payouts': [OPERATIONS, { ...PAGE, status: 'held', batchId: '{batch}', search: 'Sample' }],
  'GET /ops/payouts/overview': [OPERATIONS],
  'POST /ops/payouts/release-restored': [OPERATIONS],
  'POST /ops/payouts/{payout}/show-account': [OPERATIONS],
  'POST /ops/payouts/{payout}/release': [OPERATIONS],
  'POST /ops/payouts/{payout}/status': [OPERATIONS, { ...FAILED, reference: null }],
  'GET /ops/payout-batches': [OPERATIONS, PAGE],
  'POST /ops/payout-batches': [OPERATIONS, { kind: 'upi' }],
  'GET /ops/payout-batches/{batch}/csv': [OPERATIONS],
  'GET /ops/payout-batches/{batch}/record': [OPERATIONS],
  'POST /ops/payout-batches/{batch}/status': [OPERATIONS, { ...FAILED, reference: null }],
};
