import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';

/** Opens the dialler. Asking first whether it can is unreliable on Android, so the failure is caught. */
export function useCall(): (number: string) => void {
  const { t } = useTranslation();
  return (number) => void openURL(`tel:${number}`).catch(() => showToast(t('couldNotCall', { number })));
}
