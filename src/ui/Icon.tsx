import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  name,
  color = 'accent',
  size = 22,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
