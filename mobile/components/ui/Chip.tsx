import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Ignores large text, where the chip shares a line that cannot grow. */
  fixed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusChip({ label, tone, icon, fixed, style }: StatusChipProps) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.status, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="chip" maxFontSizeMultiplier={fixed ? 1 : undefined} color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function FilterChip({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.filter, chosen && styles.chosen]}>
        <Text variant="small" weight="semibold" color={chosen ? colors.inverse : colors.text}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.chip,
    paddingHorizontal: space.m,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center' },
  filter: {
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
});
