import { indiaDay, MINUTE, type Day } from '@partner/domain/rules/time';
import { useServerNow } from './useServerNow';

/** The day in India by the server's clock, whatever the phone's clock and zone say. */
export const useToday = (): Day => indiaDay(useServerNow(MINUTE));
