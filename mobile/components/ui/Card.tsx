import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  kind?: 'plain' | 'grey' | 'tint';
  /** Makes the whole card a button, named by its text. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, kind = 'plain', onPress, style }: CardProps) {
  const look = [styles.card, styles[kind], style];
  return onPress ? (
    <Tappable onPress={() => onPress()} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.l, gap: space.s },
  plain: { backgroundColor: colors.page, borderColor: colors.border },
  grey: { backgroundColor: colors.fill, borderColor: colors.fill },
  tint: { backgroundColor: colors.tintPale, borderColor: colors.tintBorder },
});
