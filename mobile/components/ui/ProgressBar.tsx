import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }) {
  const now = Math.max(0, Math.min(value, max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${max > 0 ? (100 * now) / max : 0}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.action },
});
