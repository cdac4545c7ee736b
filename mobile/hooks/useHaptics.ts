import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useServices } from '@/contexts/ServicesContext';

const FEEDBACK = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export function useHaptics(): (kind: keyof typeof FEEDBACK) => void {
  const { store } = useServices();
  return (kind) => {
    // Some phones have no motor, and nothing depends on it.
    if (store.getState().preferences.alertVibration) FEEDBACK[kind]().catch(() => undefined);
  };
}
