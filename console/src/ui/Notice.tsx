import { alertCircle, checkmarkCircle, informationCircle, warning } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { TONES, type Tone } from './Chip';
import { Icon } from './Icon';

const ICONS: Record<Tone, string> = {
  good: checkmarkCircle,
  moving: informationCircle,
  waiting: warning,
  bad: alertCircle,
  neutral: informationCircle,
};

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <div
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`flex gap-2.5 rounded-xl px-4 py-3 text-sm ${TONES[tone]}`}
    >
      <Icon icon={ICONS[tone]} />
      <div className="min-w-0 flex-1 wrap-anywhere">{children}</div>
    </div>
  );
}
