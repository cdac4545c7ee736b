import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  tint: { fill: colors.tintPale, text: colors.action, border: colors.tintBorder },
  quiet: { fill: colors.fill, text: colors.text, border: colors.fill },
  danger: { ...tones.bad, border: tones.bad.fill },
  white: { fill: colors.page, text: colors.text, border: colors.page },
  link: { fill: 'transparent', text: colors.action, border: 'transparent' },
} as const;

interface SoftButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SoftButton({ label, onPress, icon, kind = 'tint', busy, disabled, style }: SoftButtonProps) {
  const { fill, text, border } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant="label" color={text} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
