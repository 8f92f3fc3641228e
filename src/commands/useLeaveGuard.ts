import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

/** While `isActive`, leaving the screen by any route waits for `confirmLeave` to resolve to true. */
export function useLeaveGuard(
  isActive: boolean,
  confirmLeave: (action: NavigationAction) => boolean | Promise<boolean>,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    const answer = confirmLeave(data.action);
    // An immediate answer is not awaited, so the screen closes in the same render as the edit that closed it.
    if (answer === true || (await answer)) navigation.dispatch(data.action);
  });
}
