import { formatFor } from '@/locales/format';
import { useLanguage } from './useLanguage';

export const useFormat = () => formatFor(useLanguage().language);
