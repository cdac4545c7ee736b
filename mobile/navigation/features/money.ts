import { OrderDetailScreen } from '@/screens/money/OrderDetailScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    OrderDetail: { orderId: string };
  }
}

export const moneyRoutes: StackRoute[] = [
  { name: 'OrderDetail', screen: OrderDetailScreen, path: 'orders/:orderId' },
];
