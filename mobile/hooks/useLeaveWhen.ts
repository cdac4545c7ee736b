import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes to the Dashboard when a screen has nothing left to show, but never from under another screen. */
export function useLeaveWhen(finished: boolean): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [finished, focused, navigation]);
}
