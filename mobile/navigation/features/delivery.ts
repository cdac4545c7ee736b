import { ActiveOrderScreen } from '@/screens/delivery/ActiveOrderScreen';
import { ReadinessScreen } from '@/screens/delivery/ReadinessScreen';
import { ReturnRideScreen } from '@/screens/delivery/ReturnRideScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    ActiveOrder: undefined;
    ReturnRide: undefined;
    Readiness: undefined;
  }
}

export const deliveryRoutes: StackRoute[] = [
  { name: 'ActiveOrder', screen: ActiveOrderScreen, path: 'order' },
  { name: 'ReturnRide', screen: ReturnRideScreen, path: 'return' },
  { name: 'Readiness', screen: ReadinessScreen, path: 'readiness' },
];
