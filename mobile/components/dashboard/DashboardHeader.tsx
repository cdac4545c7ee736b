import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { colors, space } from '@/theme';

const CONNECTION = {
  connected: { tone: 'good', icon: 'wifi' },
  connecting: { tone: 'neutral', icon: 'sync' },
  disconnected: { tone: 'waiting', icon: 'cloud-offline' },
} as const;

export function DashboardHeader() {
  const { t } = useTranslation('dashboard');
  const name = useAppState((state) => state.partner?.name);
  const connection = useAppState((state) => state.connection);
  const whereabouts = useWhereabouts();
  return (
    <Row wrap style={styles.header}>
      <Row style={styles.who}>
        <Icon name="location" size={28} color={colors.action} />
        <Fill>
          <Text role="heading" variant="label" weight="bold" maxFontSizeMultiplier={1.1}>
            {whereabouts ?? t('district')}
          </Text>
          <Text variant="small" muted maxFontSizeMultiplier={1.1}>
            {name}
          </Text>
        </Fill>
      </Row>
      <View role="status">
        <StatusChip fixed {...CONNECTION[connection]} label={t(`connection.${connection}`)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.l, paddingBottom: space.xs },
  who: { flexGrow: 1, flexBasis: 140, gap: space.s },
});
