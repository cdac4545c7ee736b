import { useEffect, useId } from 'react';
import { resolveValue, useToaster } from 'react-hot-toast/headless';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radius, shadow, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Fill } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { hideToast, useToastRetry } from './toast';

/** Clear of Back and the safety button above, and of the main action and the keyboard below. */
const BELOW_TOP_BUTTONS = space.l + sizes.touch + space.s;

const useHosts = create<string[]>(() => []);

/** A modal covers the app's own host, so each has one too and the newest of them shows the toast. */
export function ToastHost() {
  const id = useId();
  const onTop = useHosts((hosts) => hosts.at(-1) === id);
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  return onTop ? <Toast /> : null;
}

function Toast() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const shown = useToaster().toasts.find((toast) => toast.visible);
  const { retry } = useToastRetry();
  if (!shown) return null;

  return (
    <View role="alert" aria-live="assertive" style={[styles.toast, { top: top + BELOW_TOP_BUTTONS }]}>
      <Fill>
        <Text color={colors.inverse}>{resolveValue(shown.message, shown)}</Text>
      </Fill>
      {retry ? (
        <Tappable
          aria-label={t('retry')}
          style={styles.retry}
          onPress={() => {
            hideToast();
            retry();
          }}
        >
          <Text variant="label" color={colors.action} maxFontSizeMultiplier={1.2}>
            {t('retry')}
          </Text>
        </Tappable>
      ) : (
        <IconButton icon="close" label={t('dismiss')} color={colors.inverse} onPress={hideToast} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: sizes.page - space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    paddingLeft: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    ...shadow,
  },
  retry: {
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});
