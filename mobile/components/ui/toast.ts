import { toast } from 'react-hot-toast/headless';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/locales/i18n';
import { isWorthRetrying, wordError } from '@/locales/wording';

/** One id, so that a new message replaces the last. */
const ID = 'toast';

export const useToastRetry = create<{ retry?: () => void }>(() => ({}));

export function showToast(message: string, retry?: () => void): void {
  useToastRetry.setState({ retry });
  toast(message, { id: ID, duration: retry ? 10_000 : 5000 });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Words a failed call. `retry` is offered only where trying again can help, as with no signal. */
export function showError(error: unknown, retry?: () => void): void {
  showToast(wordError(error, i18n.t), isWorthRetrying(error) ? retry : undefined);
}

export const hideToast = (): void => toast.remove(ID);
