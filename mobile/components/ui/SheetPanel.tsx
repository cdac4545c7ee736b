import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/theme';
import { Tappable } from './Tappable';

interface SheetPanelProps {
  /** Under the handle. It does not scroll, and dragging it moves the sheet. */
  top?: ReactNode;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  action?: ReactNode;
  onDrag?: (direction: 'up' | 'down') => void;
  /** Keeps its room but is not seen, so that it does not peek out from behind another sheet. */
  covered?: boolean;
  /** Makes the handle a button, for those who cannot drag. */
  handle?: { label: string; onPress: () => void };
}

const DRAG_DISTANCE = 40;

/** The white panel of every sheet, modal or not. */
export function SheetPanel({ top, children, action, onDrag, handle, covered }: SheetPanelProps) {
  const { bottom } = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(0));
  const drag = Gesture.Pan()
    .enabled(!!onDrag)
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) > DRAG_DISTANCE) onDrag?.(translationY < 0 ? 'up' : 'down');
    })
    .onFinalize(() => Animated.timing(offset, { toValue: 0, duration: 120, useNativeDriver: false }).start());

  return (
    <Animated.View
      style={[
        styles.panel,
        covered && styles.covered,
        { paddingBottom: bottom + space.l, transform: [{ translateY: offset }] },
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.top}>
          <View style={[styles.handle, !onDrag && styles.hidden]} />
          {top}
        </View>
      </GestureDetector>
      {handle && <Tappable aria-label={handle.label} onPress={handle.onPress} style={styles.handleTarget} />}
      {children ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  covered: { opacity: 0 },
  top: { paddingHorizontal: space.gutter },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  handleTarget: { position: 'absolute', top: -space.xl, alignSelf: 'center', width: 120 },
  hidden: { opacity: 0, marginVertical: space.xs },
  scroll: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  body: { paddingHorizontal: space.gutter, paddingTop: space.s, paddingBottom: space.s, gap: space.m },
  action: { paddingHorizontal: space.gutter, paddingTop: space.s, gap: space.s },
});
