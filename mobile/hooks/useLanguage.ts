import { useTranslation } from 'react-i18next';
import { asLanguage, setLanguage } from '@/locales/i18n';

export function useLanguage() {
  const { i18n } = useTranslation();
  return { language: asLanguage(i18n.language), setLanguage };
}
