import type { Instant } from '@partner/domain/rules/time';
import { formatFor } from '@/locales/format';
import { useLanguage } from './useLanguage';
import { useToday } from './useToday';

/** In the reader's language. What reads "Today" changes to "Yesterday" at India's midnight. */
export function useFormat() {
  const format = formatFor(useLanguage().language);
  const today = useToday();
  return {
    ...format,
    day: (at: Instant) => format.day(at, today),
    moment: (at: Instant) => format.moment(at, today),
  };
}
