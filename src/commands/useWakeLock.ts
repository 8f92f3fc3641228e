import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../store/useServices';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  useFocusEffect(useServices().acquireWakeLock);
}
