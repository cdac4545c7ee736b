import { JoiningScreen } from '@/screens/account/JoiningScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    SignIn: undefined;
    Joining: undefined;
  }
}

export const accountRoutes: StackRoute[] = [
  { name: 'SignIn', screen: SignInScreen, path: 'sign-in', phases: ['signed_out'] },
  { name: 'Joining', screen: JoiningScreen, path: 'join', phases: ['joining'] },
];
