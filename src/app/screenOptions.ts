import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export function getScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false };
}
