import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme';

/** Animated natively, so it keeps moving while the JavaScript thread is busy. */
export function Spinner({ label }: { label: string }): ReactElement {
  return <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />;
}
