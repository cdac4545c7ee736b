import { SupportChatScreen } from '@/screens/support/SupportChatScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    SupportChat: { orderId?: string } | undefined;
  }
}

export const supportRoutes: StackRoute[] = [
  { name: 'SupportChat', screen: SupportChatScreen, path: 'chat', phases: ['joining', 'working'] },
];
