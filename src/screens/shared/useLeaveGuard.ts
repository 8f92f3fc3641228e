import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, leaving the screen by any route waits for `confirmLeave` to resolve to true. */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => boolean | Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });
}
