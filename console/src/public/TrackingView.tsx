import type { Position } from '@partner/domain/contract/desk';
import type { Tracking } from '@partner/domain/contract/tracking';
import { MINUTE } from '@partner/domain/rules/time';
import { bagCheck, checkmark, checkmarkDone, close, home, person } from 'ionicons/icons';
import { useMemo } from 'react';
import { MapView } from '@/map/MapView';
import type { Pin, Scene } from '@/map/scene';
import { useLanguage, useWords } from './language';
import { CodeCard, Headline, OrderFooter, Outcome, PartnerRow, Steps, type Step } from './OrderParts';
import { TRACKING_WORDS } from './tracking-words';
import { usePublicConfig } from './use-public-config';
import { SHARED_WORDS } from './words';

const STEPS: Step[] = [
  { status: 'accepted', icon: person },
  { status: 'picked_up', icon: bagCheck },
  { status: 'at_drop', icon: home },
  { status: 'delivered', icon: checkmarkDone },
];

type Route = NonNullable<Tracking['route']>;

function TrackingMap({ route, position, old }: { route: Route; position: Position | null; old: boolean }) {
  const labels = useWords(TRACKING_WORDS).pins;
  const scene = useMemo((): Scene => {
    const pins = (['pickup', 'drop'] as const).map((kind): Pin => ({
      ...route[kind],
      id: kind,
      kind,
      label: labels[kind],
    }));
    if (position)
      pins.push({ ...position, id: 'partner', kind: 'partner', label: labels.partner, faded: old });
    return { pins, lines: [{ kind: 'route', points: route.polyline ?? [route.pickup, route.drop] }] };
  }, [route, position, old, labels]);
  return (
    <MapView
      scene={scene}
      follow
      language={useLanguage()}
      mapboxToken={usePublicConfig()?.mapboxToken}
      className="h-[38vh] min-h-56"
    />
  );
}

/** `ageMs` is the time since the server gave this `order`. */
export function OpenTracking({ order, route, ageMs }: { order: Tracking; route: Route; ageMs: number }) {
  const words = useWords(TRACKING_WORDS);
  const { ago } = useWords(SHARED_WORDS);
  // A page that has lost the server cannot know that the order is still on, so it stops showing the partner.
  const position = ageMs < MINUTE ? order.position : null;
  const positionAgeMs = position ? Date.parse(order.serverTime) - Date.parse(position.recordedAt) + ageMs : 0;
  const old = positionAgeMs >= MINUTE;

  return (
    <>
      <TrackingMap route={route} position={position} old={old} />
      <div className="space-y-4 p-5">
        <Headline code={order.code}>{words.status[order.status]}</Headline>
        <Steps steps={STEPS} labels={words.steps} now={order.status} />
        {order.deliveryOtp && (
          <CodeCard label={words.code} code={order.deliveryOtp}>
            {words.codeHelp}
          </CodeCard>
        )}
        {order.partner && (
          <PartnerRow partner={order.partner}>
            <p className={`text-sm ${old ? 'font-semibold text-waiting' : 'text-muted'}`}>
              {position ? (old ? words.oldPosition : words.position)(ago(positionAgeMs)) : words.noPosition}
            </p>
          </PartnerRow>
        )}
        <OrderFooter order={order} />
      </div>
    </>
  );
}

export function EndedTracking({ order }: { order: Tracking }) {
  const words = useWords(TRACKING_WORDS);
  const shared = useWords(SHARED_WORDS);
  const delivered = order.status === 'delivered';
  const endedAt = order.timestamps[order.status];
  return (
    <>
      <Outcome
        icon={delivered ? checkmark : close}
        tone={delivered ? 'good' : 'bad'}
        title={words.status[order.status]}
      >
        {shared.order(order.code)}
        <span className="block">{endedAt && shared.when(endedAt)}</span>
      </Outcome>
      <div className="space-y-4 p-5">
        {!delivered && <p className="text-center">{words.askSeller}</p>}
        <OrderFooter order={order} />
      </div>
    </>
  );
}
