import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export function getScreenOptions(): NativeStackNavigationOptions {
  // From iOS 26 a swipe anywhere goes back by default. That would compete with the timelines and swipe rows,
  // and let a stray touch close the Wings view or a running clock. A swipe from the edge still goes back.
  return { headerShown: false, fullScreenGestureEnabled: false };
}
