import type { DeskOrder, LivePartner } from '@partner/domain/contract/desk';
import type { Page } from '@partner/domain/contract/fields';
import { dropOf, pickupOf } from '@partner/domain/rules/geo';
import { useRouter } from 'next/navigation';
import { useMemo } from 'react';
import { useConfig } from '@/lib/config';
import { useLive } from '@/lib/live';
import { MapView } from '@/map/MapView';
import { routeOf, type Pin, type Scene } from '@/map/scene';
import { nameOf, orderHref } from '@/orders/wording';
import { Card } from '@/ui/Card';

const STATES: Record<LivePartner['state'], { label: string; swatch: string }> = {
  idle: { label: 'free', swatch: 'border-3 border-partner' },
  busy: { label: 'on an order', swatch: 'bg-partner' },
  stale: { label: 'with no recent position', swatch: 'bg-edge' },
};

function Legend({ partners }: { partners: LivePartner[] }) {
  return Object.entries(STATES).map(([state, { label, swatch }]) => (
    <span key={state} className="flex items-center gap-1.5">
      <span className={`size-3 rounded-full ${swatch}`} />
      <b className="font-semibold text-ink">
        {partners.filter((partner) => partner.state === state).length}
      </b>{' '}
      {label}
    </span>
  ));
}

/** Every partner on duty, and the orders that the list shows. */
export function DispatchMap({
  orders,
  pointedId,
}: {
  orders: DeskOrder[] | undefined;
  pointedId: string | null;
}) {
  const router = useRouter();
  const live = useLive<Page<LivePartner>>([], '/ops/live', { everyMs: 4000 });
  const partners = live.data?.items;

  const dots = useMemo(
    () =>
      partners?.map(({ id, lat, lng, state, name }) => ({
        id,
        lat,
        lng,
        kind: state,
        label: `${nameOf(name)}, ${STATES[state].label}`,
      })),
    [partners],
  );
  const scene = useMemo((): Scene => {
    const pins = (orders ?? []).flatMap((order): Pin[] => {
      const shared = { small: order.id !== pointedId, onClick: () => router.push(orderHref(order.id)) };
      return [
        {
          ...shared,
          ...pickupOf(order),
          id: `${order.id} pickup`,
          kind: 'pickup',
          label: `${order.code} from ${order.sellerName}`,
        },
        {
          ...shared,
          ...dropOf(order),
          id: `${order.id} drop`,
          kind: 'drop',
          label: `${order.code} to ${order.customerName}`,
        },
      ];
    });
    const lines = orders?.map((order) => ({
      kind: order.id === pointedId ? ('route' as const) : ('faint' as const),
      points: routeOf(order),
    }));
    return { pins, lines, dots };
  }, [orders, dots, pointedId, router]);

  return (
    <Card flush className="flex h-[28rem] flex-col lg:h-auto">
      <MapView scene={scene} mapboxToken={useConfig()?.mapboxToken} className="min-h-0 grow basis-0" />
      <p className="flex min-h-11 flex-wrap gap-x-5 gap-y-1 border-t px-4 py-3 text-sm text-muted">
        {partners && <Legend partners={partners} />}
        {live.isError && <span className="font-medium text-bad">Positions are not updating</span>}
      </p>
    </Card>
  );
}
