import { useThreadState } from './support/useThreadState';

export const useUnreadSupport = (): number => useThreadState()?.unread ?? 0;
