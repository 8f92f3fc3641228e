import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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

/** A large target that shows what it ends, so that the current step is always in view. Without `onPress` it is idle. */
export function DoneButton({ heading, description, time, lineCount, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const isIdle = !props.onPress;
  const textProps = {
    color: isIdle ? 'muted' : 'onAccent',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  const content = (
    <>
      <Row>
        <Text {...textProps} grows variant="strong" numberOfLines={1}>
          {heading}
        </Text>
        <Text {...textProps}>{time}</Text>
      </Row>
      <Text {...textProps} variant="title" numberOfLines={lineCount}>
        {description}
      </Text>
    </>
  );
  if (isIdle)
    return (
      <View accessible style={[styles.frame, styles.idle, style]}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} accessibilityHint={description} style={[styles.frame, styles.active, style]}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  active: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  idle: { borderColor: colors.border, backgroundColor: colors.surface },
}));
