import { MARKERS } from '@/components/map/map-style';
import { IconBadge } from '@/components/ui/IconBadge';
import { colors, mapColors } from '@/theme';

/** A stop as the map shows it. */
export function StopBadge({ kind }: { kind: 'pickup' | 'drop' }) {
  return (
    <IconBadge icon={MARKERS[kind].icon} size={36} paint={{ fill: mapColors[kind], text: colors.inverse }} />
  );
}
