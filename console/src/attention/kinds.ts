import type { AttentionItem } from '@partner/domain/contract/desk';
import type { Page } from '@partner/domain/contract/fields';
import { useLive } from '@/lib/live';
import { ISSUES } from '@/orders/wording';
import type { Tone } from '@/ui/Chip';

export const KINDS: Record<AttentionItem['kind'], { label: string; tone: Tone; advice: string }> = {
  unaccepted: {
    label: 'Unaccepted',
    tone: 'waiting',
    advice: 'Nobody has taken it. Re-offer it, or tell the seller and cancel.',
  },
  locked: {
    label: 'Locked',
    tone: 'bad',
    advice: 'Too many wrong codes. Call whoever holds the code, then unlock or confirm the step.',
  },
  partner_silent: {
    label: 'Partner silent',
    tone: 'waiting',
    advice: 'The phone is out of contact. It may only be a dead zone, so call before acting.',
  },
  issue: {
    label: 'Issue reported',
    tone: 'bad',
    advice: 'Act on the order if it needs it, then resolve this.',
  },
  pay_review: {
    label: 'Pay review',
    tone: 'moving',
    advice:
      'The ride ran longer than the trip, or steps arrived after it ended. Check the timeline and trail.',
  },
  mocked_gps: {
    label: 'Mocked GPS',
    tone: 'bad',
    advice: 'The phone reported a faked position. Check the trail.',
  },
  wasted_trip: {
    label: 'Wasted trip',
    tone: 'moving',
    advice: 'The partner reached the seller, but the ride ended before pickup.',
  },
  return_ride: {
    label: 'Return ride',
    tone: 'moving',
    advice: 'The partner took the goods back to the seller.',
  },
};

export const titleOf = ({ kind, issue }: AttentionItem): string =>
  issue ? `${KINDS[kind].label}: ${ISSUES[issue]}` : KINDS[kind].label;

export const keyOf = ({ flagId, kind, orderId }: AttentionItem): string => flagId ?? `${kind} ${orderId}`;

/** Polled in hidden tabs too, because "unaccepted" and "silent" arise from time alone. */
export const useAttention = () =>
  useLive<Page<AttentionItem>>(['attention', 'orders'], '/ops/attention', {
    everyMs: 10_000,
    inBackground: true,
  });
