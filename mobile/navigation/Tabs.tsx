import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { DashboardScreen } from '@/screens/delivery/DashboardScreen';
import { EarningsScreen } from '@/screens/money/EarningsScreen';
import { OrdersScreen } from '@/screens/money/OrdersScreen';
import { ProfileScreen } from '@/screens/support/ProfileScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
    >
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="Support" component={SupportScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
