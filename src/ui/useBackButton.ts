import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted, Android's Back calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
