import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The pause before each tab is mounted, in which input is handled. */
export const PRELOAD_DELAY_MS = 150;

/** Mounts the tabs one by one in the background, so that a first visit is as quick as a return. */
export function usePreloadedTabs({
  navigation,
  state,
}: Pick<BottomTabBarProps, 'navigation' | 'state'>): void {
  const isFocused = useIsFocused();
  const [loadedCount, setLoadedCount] = useState(1);
  const nextRoute = state.routes.at(loadedCount);
  useEffect(() => {
    if (!isFocused || !nextRoute) return undefined;
    const timer = setTimeout(() => {
      navigation.preload(nextRoute.name, nextRoute.params);
      setLoadedCount((count) => count + 1);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, nextRoute]);
}
