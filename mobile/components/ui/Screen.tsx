import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  action?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** No gutter and no gap between children, for list rows. */
  flush?: boolean;
  /** Adds pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ children, header, action, scroll = true, flush, onRefresh }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    const done = () => setRefreshing(false);
    onRefresh?.().then(done, done);
  };

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, !flush && styles.padded]}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colors.action]} />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, !flush && styles.padded]}>{children}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
      {!aboveTabs && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  padded: { paddingHorizontal: space.gutter, paddingVertical: space.l, gap: space.l },
  action: { paddingHorizontal: space.gutter, paddingTop: space.s, paddingBottom: space.l, gap: space.s },
});
