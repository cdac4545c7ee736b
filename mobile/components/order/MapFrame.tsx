import type { Order } from '@partner/domain/contract/orders';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OrderMap } from '@/components/map/OrderMap';
import type { Leg } from '@/components/map/scene';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { colors, mapColors, sizes, space } from '@/theme';
import { SafetySheet } from './SafetySheet';
import { SignalChip } from './SignalChip';

/** The map with its floating buttons, over a sheet that may grow until it meets them. */
export function MapFrame({ order, leg, children }: { order: Order; leg: Leg; children?: ReactNode }) {
  const { t } = useTranslation(['delivery', 'common']);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [safetyOpen, setSafetyOpen] = useState(false);
  return (
    <View style={styles.screen}>
      <View style={[styles.above, { minHeight: top + sizes.touch + 2 * space.l }]}>
        <OrderMap order={order} leg={leg} />
        <Row style={[styles.buttons, { top: top + space.l }]}>
          <IconButton floating icon="arrow-back" label={t('common:back')} onPress={navigation.goBack} />
          <Fill role="status" style={styles.through}>
            <SignalChip />
          </Fill>
          <IconButton
            floating
            icon="shield-half"
            color={colors.danger}
            label={t('safety.title')}
            onPress={() => setSafetyOpen(true)}
          />
        </Row>
      </View>
      {children}
      {safetyOpen && <SafetySheet onClose={() => setSafetyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
  above: { flex: 1 },
  buttons: { position: 'absolute', left: space.l, right: space.l, gap: space.s, pointerEvents: 'box-none' },
  through: { pointerEvents: 'none' },
});
