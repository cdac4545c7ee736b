import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

/** Children side by side, centred on one line. With `wrap` they break onto the next when text is large. */
export function Row({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }) {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** The child of a Row that takes the room that is left. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrap: { flexWrap: 'wrap', gap: space.s },
  fill: { flex: 1, minWidth: 0 },
});
