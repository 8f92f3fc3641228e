import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** A rectangle of diagonal stripes, sized and positioned by `style`. */
export function Hatch({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const colors = useColors();
  const patternId = `hatch${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[{ backgroundColor: colors.dangerSoft }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1L1-1M0 6L6 0M5 7L7 5" stroke={colors.danger} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
