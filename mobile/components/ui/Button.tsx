import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, space, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { fill: colors.action, text: colors.inverse },
  quiet: { fill: colors.fill, text: colors.text },
  danger: { fill: colors.danger, text: colors.inverse },
  demo: tones.moving,
} as const;

/** Not a faded copy, which cannot be read in sunlight. */
const DISABLED = { fill: colors.border, text: colors.secondary };

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'main', icon, busy, disabled, style }: ButtonProps) {
  const { fill, text } = disabled ? DISABLED : KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button is not disabled, which would throw the focus of a keyboard or screen reader elsewhere.
      onPress={() => busy || onPress()}
      style={[styles.pill, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <>
          {icon && <Icon name={icon} size={22} color={text} />}
          <Text variant="button" color={text} centered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    borderRadius: sizes.button / 2,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  label: { flexShrink: 1 },
});
