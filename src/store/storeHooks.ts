import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Production } from '../production/schema';
import { selectProduction } from './selectors';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the open production. A screen that is not focused re-renders only when it regains focus. */
export function useProduction(): Production {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', notify);
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && notify());
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectProduction(store.getState()));
}
