import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
  /** The buttons, the main one first. */
  action: ReactNode;
  onClose: () => void;
}

/** Open for as long as it is mounted: `{open && <Dialog … />}`. */
export function Dialog({ icon, tone = 'good', title, text, children, action, onClose }: DialogProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="center" onClose={onClose}>
      <View style={[styles.card, { marginBottom: bottom + space.l }]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          <View style={styles.head}>
            <IconBadge icon={icon} tone={tone} size={96} />
            <Text role="heading" variant="heading" centered>
              {title}
            </Text>
            {text ? (
              <Text muted centered>
                {text}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
        <View style={styles.action}>{action}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: space.gutter,
    paddingVertical: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  scroll: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  body: { paddingHorizontal: space.gutter, paddingBottom: space.xs, gap: space.m },
  head: { alignItems: 'center', gap: space.s },
  action: { paddingHorizontal: space.gutter, paddingTop: space.m, gap: space.s },
});
