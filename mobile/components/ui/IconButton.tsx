import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadow } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  /** Read aloud, not shown. */
  label: string;
  onPress: () => void;
  color?: string;
  /** White with a shadow, for use over a map or a photo. */
  floating?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, floating, disabled, style }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, floating && styles.floating, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  floating: { backgroundColor: colors.page, ...shadow },
  disabled: { opacity: 0.55 },
});
