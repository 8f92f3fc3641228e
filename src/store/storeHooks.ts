import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Production } from '../production/schema';
import { selectProduction } from './selectors';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Like `useAppSelector`, but a screen that is not focused re-renders only when it regains focus. */
export function useFocusedSelector<Value>(select: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  function subscribeWhileFocused(notify: () => void): () => void {
    const unsubscribeFromFocus = navigation.addListener('focus', notify);
    const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && notify());
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }
  return useSyncExternalStore(subscribeWhileFocused, () => select(store.getState()));
}

export function useProduction(): Production {
  return useFocusedSelector(selectProduction);
}
