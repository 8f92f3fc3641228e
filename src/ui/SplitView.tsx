import { clamp } from 'es-toolkit/math';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PaneWidthContext, useSafeWidth } from './layout';
import { createStyleHook } from './theme';

/** The smallest tablets are 744 points wide when upright. A phone on its side is as wide, but too short. */
const MIN_WIDE_SIZE = { width: 740, height: 500 };
const SIDE_PANE_FRACTION = 0.4;
const MIN_SIDE_PANE_WIDTH = 340;
const MAX_SIDE_PANE_WIDTH = 440;

/** True on a tablet in either orientation, and in a wide window. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_SIZE.width && height >= MIN_WIDE_SIZE.height;
}

export const IsPaneCoveredContext = createContext(false);

/** `side` is the narrower pane. Without it, `main` fills the width and keeps its state. */
type Props = { main: ReactNode; side?: ReactNode; sidePosition?: 'start' | 'end' };

/**
 * Two panes side by side. Inside each, `useSafeWidth` and `useGutter` follow the pane.
 * In a window that is not wide, `side` covers `main`, and both keep their state.
 */
export function SplitView({ main, side, sidePosition = 'end' }: Props): ReactElement {
  const styles = useStyles();
  const width = useSafeWidth();
  const isWide = useIsWide();
  const isMainCovered = Boolean(side) && !isWide;
  const splitWidth =
    side && isWide
      ? clamp(Math.round(width * SIDE_PANE_FRACTION), MIN_SIDE_PANE_WIDTH, MAX_SIDE_PANE_WIDTH)
      : 0;
  const sidePane = side ? (
    <View style={isMainCovered ? styles.covering : [styles[sidePosition], { width: splitWidth }]}>
      <PaneWidthContext value={isMainCovered ? width : splitWidth}>{side}</PaneWidthContext>
    </View>
  ) : null;
  return (
    <View style={styles.row}>
      {sidePosition === 'start' && sidePane}
      <View aria-hidden={isMainCovered} style={styles.main}>
        <IsPaneCoveredContext value={isMainCovered}>
          <PaneWidthContext value={width - splitWidth}>{main}</PaneWidthContext>
        </IsPaneCoveredContext>
      </View>
      {sidePosition === 'end' && sidePane}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  covering: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: colors.background },
  start: { borderEndWidth: 1, borderColor: colors.border },
  end: { borderStartWidth: 1, borderColor: colors.border },
}));
