import { HowPayWorksScreen } from '@/screens/money/HowPayWorksScreen';
import { IncentivesScreen } from '@/screens/money/IncentivesScreen';
import { OrderDetailScreen } from '@/screens/money/OrderDetailScreen';
import { PayoutDetailScreen } from '@/screens/money/PayoutDetailScreen';
import { PayoutMethodScreen } from '@/screens/money/PayoutMethodScreen';
import { PayoutMethodsScreen } from '@/screens/money/PayoutMethodsScreen';
import { PayoutsScreen } from '@/screens/money/PayoutsScreen';
import { WithdrawScreen } from '@/screens/money/WithdrawScreen';
import type { Phase, StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    OrderDetail: { orderId: string };
    HowPayWorks: undefined;
    Incentives: undefined;
    Withdraw: undefined;
    Payouts: undefined;
    PayoutDetail: { payoutId: string };
    PayoutMethods: undefined;
    /** Without an id it adds a method. */
    PayoutMethod: { methodId: string } | undefined;
  }
}

/** A partner who is back under review can still reach the money already earned. */
const phases: Phase[] = ['joining', 'working'];

export const moneyRoutes: StackRoute[] = [
  { name: 'OrderDetail', screen: OrderDetailScreen, path: 'orders/:orderId' },
  { name: 'Incentives', screen: IncentivesScreen, path: 'incentives' },
  { name: 'HowPayWorks', screen: HowPayWorksScreen, path: 'how-pay-works', phases },
  { name: 'Withdraw', screen: WithdrawScreen, path: 'withdraw', phases },
  { name: 'Payouts', screen: PayoutsScreen, path: 'payouts', phases },
  { name: 'PayoutDetail', screen: PayoutDetailScreen, path: 'payouts/:payoutId', phases },
  { name: 'PayoutMethods', screen: PayoutMethodsScreen, path: 'payout-methods', phases },
  { name: 'PayoutMethod', screen: PayoutMethodScreen, path: 'payout-method', phases },
];
