import type { OrderEvent, OrderEventKind } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import { MINUTE } from '@partner/domain/rules/time';
import { formatDistance, formatDuration, sentenceCase } from '@/lib/format';
import type { Tone } from '@/ui/Chip';
import { ISSUES, OVERRIDES, STATUSES } from './wording';

const KINDS: Record<OrderEventKind, [title: string, tone: Tone]> = {
  created: ['Order created', 'neutral'],
  accepted: ['Accepted', 'moving'],
  at_pickup: ['Arrived at pickup', 'moving'],
  picked_up: ['Picked up', 'moving'],
  at_drop: ['Arrived at drop', 'moving'],
  delivered: ['Delivered', 'good'],
  cancelled: ['Cancelled', 'bad'],
  failed: ['Failed', 'bad'],
  corrected: ['Corrected', 'neutral'],
  reoffered: ['Offered again', 'neutral'],
  released: ['Back on offer', 'waiting'],
  returned: ['Seller confirmed the return', 'good'],
  wrong_code: ['Wrong code', 'waiting'],
  locked: ['Step locked', 'bad'],
  unlocked: ['Unlocked with a new code', 'neutral'],
  issue: ['Issue reported', 'waiting'],
  resolved: ['Resolved', 'good'],
  late_step: ['Step received after the ride had ended', 'waiting'],
  topped_up: ['Pay topped up from late positions', 'good'],
};

const FIELD_NAMES: Record<string, string> = {
  pickupLat: 'pickup pin',
  pickupLng: 'pickup pin',
  dropLat: 'drop pin',
  dropLng: 'drop pin',
  tripM: 'trip length',
  polyline: 'route',
};

const fieldName = (field: string) =>
  FIELD_NAMES[field] ?? field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/** An event in words. `warnings` are what a dispatcher should not overlook. */
export function describeEvent(event: OrderEvent) {
  const { kind, stage, issue, overrideReason, distanceM, attemptsLeft, codeMatched, amount, fields } = event;
  const [title, tone] = KINDS[kind];
  const distance = distanceM == null ? null : `${formatDistance(distanceM)} from the pin`;
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.occurredAt);
  const facts = [
    issue && ISSUES[issue],
    stage && `Step: ${STATUSES[stage].label}`,
    attemptsLeft !== undefined && `${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left`,
    codeMatched !== undefined && `The code was ${codeMatched ? 'right' : 'wrong'}`,
    !overrideReason && distance,
    fields && sentenceCase([...new Set(fields.map(fieldName))].join(', ')),
    amount && `${amount > 0 ? 'Paid' : 'Took back'} ${formatRupees(Math.abs(amount))}`,
    delayMs >= MINUTE && `Reached the server ${formatDuration(delayMs)} later`,
  ];
  const warnings = [
    overrideReason && `Override, ${distance ?? 'with no GPS fix'}: ${OVERRIDES[overrideReason]}`,
    event.mocked && 'The phone reported a mocked position',
  ];
  const given = (texts: unknown[]) => texts.filter((text): text is string => Boolean(text));
  return { title, tone, facts: given(facts), warnings: given(warnings) };
}
