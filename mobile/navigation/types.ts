import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Home: undefined;
  Orders: undefined;
  Earnings: undefined;
  Support: undefined;
  Profile: undefined;
};

/** Each file in features/ adds its own routes to this. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export interface ScreenProps<Name extends keyof StackParams> {
  navigation: NativeStackNavigationProp<StackParams, Name>;
  route: RouteProp<StackParams, Name>;
}

/** `joining` runs from the first sign-in to approval. */
export type Phase = 'signed_out' | 'joining' | 'working';

export type StackRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    screen: ComponentType<ScreenProps<Name>>;
    /** Its web address under /app. */
    path: string;
    /** Only `working`, unless given. A phase opens on the first route that it has. */
    phases?: Phase[];
  };
}[keyof StackParams];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how useNavigation() is typed
    interface RootParamList extends StackParams {}
  }
}
