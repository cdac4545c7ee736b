import type { ReactNode } from 'react';
import { Icon } from './Icon';

export const TONES = {
  good: 'bg-good-fill text-good',
  moving: 'bg-moving-fill text-moving',
  waiting: 'bg-waiting-fill text-waiting',
  bad: 'bg-bad-fill text-bad',
  neutral: 'bg-fill text-muted',
};
export type Tone = keyof typeof TONES;

export function Chip({ tone, icon, children }: { tone: Tone; icon?: string; children: ReactNode }) {
  return (
    <span
      className={`inline-flex items-center gap-1 rounded-full px-2.5 py-0.5 text-[0.8125rem] font-semibold whitespace-nowrap ${TONES[tone]}`}
    >
      {icon && <Icon icon={icon} className="size-3.5" />}
      {children}
    </span>
  );
}

/** The count beside a sidebar entry; nothing at zero. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <span className="min-w-6 rounded-full bg-bad px-1.5 py-0.5 text-center text-xs font-semibold text-white">
      {count}
      <span className="sr-only"> waiting</span>
    </span>
  );
}
