import type { EarningsSummary } from '@partner/domain/contract/earnings';
import { indiaDay, mondayOf } from '@partner/domain/rules/time';

/** Figures loaded before midnight must not pass for today's, nor last week's for this week's. */
export function totalsAt(summary: EarningsSummary, now: number) {
  const today = indiaDay(now);
  if (today <= summary.day) return summary;
  const earnedThisWeek = mondayOf(today) === mondayOf(summary.day) ? summary.earnedThisWeek : 0;
  return { earnedToday: 0, deliveriesToday: 0, earnedThisWeek };
}
