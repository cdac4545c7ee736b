import type { Day } from '@partner/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayFilter } from '@/components/money/DayFilter';
import { OrderCard } from '@/components/money/OrderCard';
import { PagedList } from '@/components/money/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useOrderHistory } from '@/hooks/useOrderHistory';
import { space } from '@/theme';

export function OrdersScreen() {
  const { t } = useTranslation(['money', 'common']);
  const { navigate } = useNavigation();
  const [day, setDay] = useState<Day>();
  const query = useOrderHistory(day);

  return (
    <Screen flush scroll={false} header={<TabHeader title={t('common:tabs.Orders')} />}>
      <DayFilter day={day} onPick={setDay} />
      <PagedList
        key={day}
        query={query}
        // An order that was handed back and taken again is listed twice.
        keyOf={(order) => `${order.id} ${order.timestamps.accepted}`}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t(day ? 'orders.noneThatDay' : 'orders.none')}
            text={t('common:goOnlineForOrders')}
            action={{ label: t('orders.goHome'), onPress: () => navigate('Tabs', { screen: 'Home' }) }}
          />
        }
      >
        {(order) => (
          <View style={styles.item}>
            <OrderCard order={order} onPress={() => navigate('OrderDetail', { orderId: order.id })} />
          </View>
        )}
      </PagedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: space.gutter, paddingTop: space.m } });
