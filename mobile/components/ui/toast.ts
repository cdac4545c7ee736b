import { toast } from 'react-hot-toast/headless';
import { i18n } from '@/locales/i18n';
import { isWorthRetrying, wordError } from '@/locales/wording';

/** One id, so that a new message replaces the last. */
const ID = 'toast';

const actions = new Map<string, () => void>();

export const toastRetry = (id: string) => actions.get(id);

export function showToast(message: string, retry?: () => void): void {
  if (retry) actions.set(ID, retry);
  else actions.delete(ID);
  toast(message, { id: ID, duration: retry ? 10_000 : 5000 });
}

/** Words a failed call. `retry` is offered only where trying again can help, as with no signal. */
export function showError(error: unknown, retry?: () => void): void {
  showToast(wordError(error, i18n.t), isWorthRetrying(error) ? retry : undefined);
}

export const hideToast = (): void => toast.remove(ID);
