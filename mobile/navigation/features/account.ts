import { EditDetailsScreen } from '@/screens/account/EditDetailsScreen';
import { JoiningScreen } from '@/screens/account/JoiningScreen';
import { PasskeysScreen } from '@/screens/account/PasskeysScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { VerificationStatusScreen } from '@/screens/account/VerificationStatusScreen';
import type { StackRoute } from '../types';

declare module '../types' {
  interface StackRoutes {
    SignIn: undefined;
    Joining: undefined;
    EditDetails: undefined;
    /** Verification Status with the documents, for a partner who has the tabs. */
    Documents: undefined;
    Passkeys: undefined;
  }
}

export const accountRoutes: StackRoute[] = [
  { name: 'SignIn', screen: SignInScreen, path: 'sign-in', phases: ['signed_out'] },
  { name: 'Joining', screen: JoiningScreen, path: 'join', phases: ['joining'] },
  { name: 'EditDetails', screen: EditDetailsScreen, path: 'details', phases: ['joining', 'working'] },
  { name: 'Documents', screen: VerificationStatusScreen, path: 'documents' },
  { name: 'Passkeys', screen: PasskeysScreen, path: 'passkeys', phases: ['joining', 'working'] },
];
