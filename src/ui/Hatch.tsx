import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from './theme';

/** A rectangle of diagonal stripes, sized and positioned by `style`. */
export function Hatch({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View aria-hidden style={[styles.hatch, style]} />;
}

const useStyles = createStyleHook(({ danger, dangerSoft }) => ({
  hatch: {
    backgroundColor: danger,
    backgroundImage: `linear-gradient(135deg, ${danger} 0% 25%, ${dangerSoft} 25% 50%, ${danger} 50% 75%, ${dangerSoft} 75% 100%)`,
    backgroundSize: '7px 7px',
  },
}));
