import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useUnreadSupport } from '@/hooks/useUnreadSupport';
import { colors, radius, sizes, space } from '@/theme';
import type { TabParams } from './types';

const ICONS = {
  Home: 'home',
  Orders: 'receipt',
  Earnings: 'wallet',
  Support: 'chatbubbles',
  Profile: 'person',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadSupport = useUnreadSupport();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const active = index === state.index;
        const color = active ? colors.action : colors.secondary;
        const label = t(`tabs.${name}`);
        const unread = name === 'Support' ? unreadSupport : 0;
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={unread ? t('unread', { tab: label, count: unread }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
              {unread > 0 && (
                <View style={styles.badge}>
                  <Text variant="caption" weight="bold" color={colors.inverse} maxFontSizeMultiplier={1}>
                    {unread > 9 ? '9+' : unread}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="caption"
              weight={active ? 'bold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: -6,
    left: 16,
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
