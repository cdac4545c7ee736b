import { areaName } from '@partner/domain/rules/malda/places';
import type { Language } from '@partner/domain/rules/partners';
import { paidKm } from '@partner/domain/rules/pay';
import { indiaClock, indiaDay, shiftDay, type Instant } from '@partner/domain/rules/time';

interface Words {
  months: string[];
  /** From Sunday. */
  weekdays: string[];
  today: string;
  yesterday: string;
  metres: string;
  kilometres: string;
  time: (clock: string, hour: number) => string;
}

/** Bengali names the part of the day before the hour, where English has am and pm. */
const BENGALI_DAY: [before: number, name: string][] = [
  [4, 'রাত'],
  [6, 'ভোর'],
  [12, 'সকাল'],
  [16, 'দুপুর'],
  [18, 'বিকেল'],
  [20, 'সন্ধ্যা'],
  [24, 'রাত'],
];

const WORDS: Record<Language, Words> = {
  en: {
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    today: 'Today',
    yesterday: 'Yesterday',
    metres: 'm',
    kilometres: 'km',
    time: (clock, hour) => `${clock} ${hour < 12 ? 'am' : 'pm'}`,
  },
  bn: {
    months: 'জানুয়ারি ফেব্রুয়ারি মার্চ এপ্রিল মে জুন জুলাই আগস্ট সেপ্টেম্বর অক্টোবর নভেম্বর ডিসেম্বর'.split(' '),
    weekdays: 'রবি সোম মঙ্গল বুধ বৃহ শুক্র শনি'.split(' '),
    today: 'আজ',
    yesterday: 'গতকাল',
    metres: 'মিটার',
    kilometres: 'কিমি',
    time: (clock, hour) => `${BENGALI_DAY.find(([before]) => hour < before)?.[1]} ${clock}`,
  },
};

/** Written out because Hermes takes Intl from the phone, which may use another zone and Bengali digits. */
function createFormat(language: Language) {
  const words = WORDS[language];

  /** Each takes an instant or an India day (YYYY-MM-DD). */
  const date = (at: Instant) => `${indiaClock(at).getDate()} ${words.months[indiaClock(at).getMonth()]}`;
  const fullDate = (at: Instant) => `${date(at)} ${indiaClock(at).getFullYear()}`;
  const weekday = (at: Instant) => words.weekdays[indiaClock(at).getDay()] ?? '';

  const time = (at: Instant) => {
    const clock = indiaClock(at);
    const hour = clock.getHours();
    return words.time(`${hour % 12 || 12}:${String(clock.getMinutes()).padStart(2, '0')}`, hour);
  };

  /** Today, Yesterday, 4 Jan, or 28 Dec 2026 in another year. */
  const day = (at: Instant, now: Instant) => {
    const [then, today] = [indiaDay(at), indiaDay(now)];
    if (then === today) return words.today;
    if (then === shiftDay(today, -1)) return words.yesterday;
    return then.slice(0, 4) === today.slice(0, 4) ? date(at) : fullDate(at);
  };

  /** Rounds up, so that 201 m never reads as the 200 m that would pass. */
  const distance = (metres: number) => {
    const tens = Math.ceil(metres / 10) * 10;
    return tens < 1000
      ? `${tens} ${words.metres}`
      : `${(Math.round(metres / 100) / 10).toFixed(1)} ${words.kilometres}`;
  };

  return {
    date,
    fullDate,
    weekday,
    time,
    day,
    moment: (at: Instant, now: Instant) => `${day(at, now)}, ${time(at)}`,
    distance,
    /** The kilometres of a pay sum. */
    paidDistance: (metres: number) => `${paidKm(metres)} ${words.kilometres}`,
    area: (name: string) => areaName(name, language),
  };
}

const FORMATS = { en: createFormat('en'), bn: createFormat('bn') };

export const formatFor = (language: Language) => FORMATS[language];
