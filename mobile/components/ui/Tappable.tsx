import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/theme';

type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of everything pressable: a role, room for a thumb, and a visible press. */
export function Tappable({ style, role = 'button', ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      {...rest}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.7 },
});
