import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { colors, sizes, space } from '@/theme';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  children: ReactNode;
  place: 'flex-end' | 'center';
  /** Called for the scrim and Android's back button. Without it, neither does anything. */
  onClose?: () => void;
}

/** The scrim under a sheet or dialog. The one mounted last is on top. */
export function Overlay({ label, children, place, onClose }: OverlayProps) {
  const { top } = useSafeAreaInsets();
  const content = (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={[styles.column, { justifyContent: place, paddingTop: top + space.l }]}>{children}</View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // iOS refuses to present a modal while another is up, and an offer must show over anything.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  column: { flex: 1, width: '100%', maxWidth: sizes.page, alignSelf: 'center', pointerEvents: 'box-none' },
});
