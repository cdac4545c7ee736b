import { ReadinessScreen } from '@/screens/delivery/ReadinessScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    Readiness: undefined;
  }
}

export const deliveryRoutes: StackRoute[] = [
  { name: 'Readiness', screen: ReadinessScreen, path: 'readiness' },
];
