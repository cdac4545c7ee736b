import type { DeskOrderDetail, TrailPing } from '@partner/domain/contract/desk';
import { dropOf, pickupOf } from '@partner/domain/rules/geo';
import { useMemo } from 'react';
import { useConfig } from '@/lib/config';
import { formatSeconds } from '@/lib/format';
import { MapView } from '@/map/MapView';
import { routeOf, type Pin, type Scene } from '@/map/scene';
import { Card } from '@/ui/Card';
import { useTrail } from './use-order';
import { nameOf } from './wording';

function sceneOf(order: DeskOrderDetail, trail: TrailPing[]): Scene {
  const { partner } = order;
  const pins: Pin[] = [
    { id: 'pickup', kind: 'pickup', label: `Pickup: ${order.sellerName}`, ...pickupOf(order) },
    { id: 'drop', kind: 'drop', label: `Drop: ${order.customerName}`, ...dropOf(order) },
  ];
  if (partner?.position) {
    pins.push({
      id: 'partner',
      kind: 'partner',
      label: nameOf(partner.name),
      faded: partner.silent,
      ...partner.position,
    });
  }
  // An order that changed hands has a trail for each partner.
  const rides = [...new Set(trail.map(({ partnerId }) => partnerId))].map((id) => ({
    kind: 'trail' as const,
    points: trail.filter(({ partnerId }) => partnerId === id).map(({ lat, lng }) => ({ lat, lng })),
  }));
  const dots = trail
    .filter(({ mocked }) => mocked)
    .map((ping) => ({
      ...ping,
      kind: 'mocked' as const,
      label: `Mocked at ${formatSeconds(ping.recordedAt)}`,
    }));
  return { pins, dots, lines: [{ kind: 'route', points: routeOf(order) }, ...rides] };
}

export function OrderMap({ order }: { order: DeskOrderDetail }) {
  const { data: trail, isError } = useTrail(order);
  const scene = useMemo(() => sceneOf(order, trail ?? []), [order, trail]);
  const count = trail?.length;
  return (
    <Card flush>
      <MapView scene={scene} follow mapboxToken={useConfig()?.mapboxToken} className="h-96" />
      <p className="flex flex-wrap gap-x-5 gap-y-1 border-t px-4 py-3 text-sm text-muted sm:px-6">
        <span className="flex items-center gap-2">
          <span className="w-6 border-t-3 border-dashed border-drop" />
          {order.polyline ? 'Stored route' : 'Straight line'}
        </span>
        <span className="flex items-center gap-2">
          <span className="w-6 border-t-4 border-partner" />
          {isError
            ? 'The trail could not be loaded'
            : count
              ? `Trail of ${count} ${count === 1 ? 'position' : 'positions'}`
              : 'No trail'}
        </span>
      </p>
    </Card>
  );
}
