export const useUnreadSupport = (): number => 0;
