import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, shadow } from '@/theme';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  busy?: boolean;
}

/** Larger than the platform's switch, for a thumb in a hurry. */
export function Toggle({ label, value, onChange, busy }: ToggleProps) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>{busy && <ActivityIndicator aria-hidden color={colors.action} />}</View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 64, padding: 4, borderRadius: radius.round, backgroundColor: colors.secondary },
  on: { backgroundColor: colors.action, alignItems: 'flex-end' },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow,
  },
});
