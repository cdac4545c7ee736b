import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryLayer } from '@/components/DeliveryLayer';
import { colors } from '@/theme';
import { accountRoutes } from './features/account';
import { deliveryRoutes } from './features/delivery';
import { moneyRoutes } from './features/money';
import { supportRoutes } from './features/support';
import { Tabs } from './Tabs';
import type { Phase, StackParams, StackRoute } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const ROUTES: StackRoute[] = [
  { name: 'Tabs', screen: Tabs, path: '' },
  ...accountRoutes,
  ...deliveryRoutes,
  ...moneyRoutes,
  ...supportRoutes,
];

const TAB_PATHS = {
  Home: '',
  Orders: 'orders',
  Earnings: 'earnings',
  Support: 'support',
  Profile: 'profile',
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

/** A link opens on top of the phase's first screen, so that Back always has somewhere to go. */
const linkingFor = (routes: StackRoute[]): LinkingOptions<StackParams> => ({
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    initialRouteName: routes[0]?.name,
    screens: Object.fromEntries(
      routes.map(({ name, path }) => [name, name === 'Tabs' ? { screens: TAB_PATHS } : path]),
    ),
  },
});

export function AppNavigator({ phase }: { phase: Phase }) {
  const { t } = useTranslation();
  const routes = useMemo(() => ROUTES.filter(({ phases = ['working'] }) => phases.includes(phase)), [phase]);
  const [ready, setReady] = useState(false);
  const linking = useMemo(() => linkingFor(routes), [routes]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={() => setReady(true)}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, screen }) => (
          <Stack.Screen key={name} navigationKey={phase} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      {ready && phase === 'working' && <DeliveryLayer />}
    </NavigationContainer>
  );
}
