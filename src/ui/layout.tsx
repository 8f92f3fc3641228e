import { mapValues } from 'es-toolkit/object';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from './theme';

type Props = ViewProps & { gap?: keyof typeof SPACE; grows?: boolean };

export function Column({ gap = 'sm', grows, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gapStyles[gap], grows && styles.growing, style]} />;
}

export function Row({
  gap = 'sm',
  grows,
  wraps,
  spreads,
  style,
  ...props
}: Props & { wraps?: boolean; spreads?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        grows && styles.growing,
        wraps && styles.wrapping,
        spreads && styles.spread,
        style,
      ]}
    />
  );
}

/** Returns the horizontal padding that centers a column of at most MAX_CONTENT_WIDTH in the safe area. */
export function useGutter(): number {
  return Math.max(SPACE.lg, (useSafeWidth() - MAX_CONTENT_WIDTH) / 2);
}

/** Null outside a SplitView. */
export const PaneWidthContext = createContext<number | null>(null);

/** Returns the width of the enclosing pane, or else of the safe area. */
export function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return useContext(PaneWidthContext) ?? width - left - right;
}

const gapStyles = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  growing: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
