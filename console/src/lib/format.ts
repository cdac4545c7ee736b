import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@partner/domain/rules/time';

const inIndia = (options: Intl.DateTimeFormatOptions, locale = 'en-IN') => {
  const format = new Intl.DateTimeFormat(locale, { timeZone: 'Asia/Kolkata', ...options });
  return (at: Instant): string => format.format(new Date(at));
};

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** Also takes a YYYY-MM-DD day, whose midnight in UTC falls on the same day in India. */
export const formatDate = inIndia(DATE);
export const formatTime = inIndia(TIME);
export const formatSeconds = inIndia({ ...TIME, second: '2-digit' });
export const formatDateTime = inIndia({ ...DATE, ...TIME });

export const formatDateTimeInBengali = inIndia({ ...DATE, ...TIME }, 'bn-IN-u-nu-latn');

export function formatDuration(ms: number): string {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  return ms < 2 * DAY ? `${Math.floor(ms / HOUR)} h` : `${Math.floor(ms / DAY)} days`;
}

export const formatDistance = (metres: number): string =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`;

/** `at_pickup` as "At pickup". */
export const sentenceCase = (name: string): string =>
  name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
