import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';

/** Android's own boundary between phones and tablets. Every iPhone is below it, and every iPad above. */
const MIN_TABLET_WIDTH = 600;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH;
}

export function getScreenOptions(): NativeStackNavigationOptions {
  // From iOS 26 a swipe anywhere goes back by default. That would compete with the timelines and swipe rows,
  // and let a stray touch close the Wings view or a running clock. A swipe from the edge still goes back.
  return {
    headerShown: false,
    fullScreenGestureEnabled: false,
    orientation: isTablet() ? undefined : 'portrait_up',
  };
}
