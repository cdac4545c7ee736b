import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const INDIA_OFFSET = 5 * HOUR + 30 * MINUTE;

export type Instant = Date | number | string;
/** A calendar day in India, as YYYY-MM-DD. */
export type Day = string;

/** A date whose fields read as the wall clock in India, whatever zone this machine is in. */
export const indiaClock = (at: Instant): UTCDate => new UTCDate(new Date(at).getTime() + INDIA_OFFSET);

const dayOf = (clock: Date): Day => clock.toISOString().slice(0, 10);

export const indiaDay = (at: Instant): Day => dayOf(indiaClock(at));

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(new UTCDate(day), days));

export const mondayOf = (day: Day): Day => dayOf(startOfISOWeek(new UTCDate(day)));

export const indiaWeek = (at: Instant): Day => mondayOf(indiaDay(at));

export const startOfIndiaDay = (day: Day): Date => new Date(Date.parse(day) - INDIA_OFFSET);

/** What to add to a phone's times to put them on the server's clock. */
export const clockGap = (sentAt: Date | undefined, now: Date): number =>
  sentAt ? now.getTime() - sentAt.getTime() : 0;
