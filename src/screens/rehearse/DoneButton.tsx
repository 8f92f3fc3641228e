import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** `heading` is above the `description` of what is being timed, and `time` is opposite it. */
type Props = Pick<TouchableProps, 'label' | 'disabled' | 'onPress' | 'style'> & {
  heading: string;
  description: string;
  time?: ReactNode;
  lineCount: number;
};

/** A large target that shows what it ends, so that the current step is always in view. */
export function DoneButton({ heading, description, time, lineCount, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const textProps = { color: 'onAccent', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  return (
    <Touchable {...props} accessibilityHint={description} style={[styles.button, style]}>
      <Row>
        <Text {...textProps} grows variant="strong" numberOfLines={1}>
          {heading}
        </Text>
        <Text {...textProps}>{time}</Text>
      </Row>
      <Text {...textProps} variant="title" numberOfLines={lineCount}>
        {description}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentFill,
  },
}));
