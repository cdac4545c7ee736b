import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/theme';

/** Small print in the map's corner, just above the sheet. */
export function MapCaption({ text }: { text: string }) {
  return (
    <View style={styles.caption}>
      <Text variant="caption" muted maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: space.l,
    bottom: radius.sheet + space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
});
