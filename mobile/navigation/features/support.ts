import { DeleteAccountScreen } from '@/screens/support/DeleteAccountScreen';
import { LanguageScreen } from '@/screens/support/LanguageScreen';
import { NotificationsScreen } from '@/screens/support/NotificationsScreen';
import { SettingsScreen } from '@/screens/support/SettingsScreen';
import { SupportChatScreen } from '@/screens/support/SupportChatScreen';
import type { Phase, StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    SupportChat: { orderId?: string } | undefined;
    Settings: undefined;
    Language: undefined;
    Notifications: undefined;
    DeleteAccount: undefined;
  }
}

const phases: Phase[] = ['joining', 'working'];

export const supportRoutes: StackRoute[] = [
  { name: 'SupportChat', screen: SupportChatScreen, path: 'chat', phases },
  { name: 'Settings', screen: SettingsScreen, path: 'settings', phases },
  { name: 'Language', screen: LanguageScreen, path: 'settings/language', phases },
  { name: 'Notifications', screen: NotificationsScreen, path: 'settings/notifications', phases },
  { name: 'DeleteAccount', screen: DeleteAccountScreen, path: 'settings/delete-account', phases },
];
