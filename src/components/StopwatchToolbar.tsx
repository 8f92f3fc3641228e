import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStyleHook, RADIUS } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/Touchable';

type ButtonProps = TouchableProps & { icon: IconName; isHighlighted?: boolean };

export function ToolbarButton({ icon, isHighlighted, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'onAccent' : 'accent';
  return (
    <Touchable {...props} style={[styles.button, isHighlighted && styles.highlighted]}>
      <Icon name={icon} color={color} size={20} />
      <Text variant="small" color={color} numberOfLines={1}>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** `children` are further ToolbarButtons. */
type Props = {
  isPaused: boolean;
  canUndo: boolean;
  onUndo: () => void;
  onTogglePause: () => void;
  children: ReactNode;
};

/** The secondary controls of a stopwatch. They keep their positions in every state and at every text size. */
export function StopwatchToolbar({
  isPaused,
  canUndo,
  onUndo,
  onTogglePause,
  children,
}: Props): ReactElement {
  return (
    <Row gap="none">
      <ToolbarButton isRepeatable icon="arrow-undo" label="Undo tap" disabled={!canUndo} onPress={onUndo} />
      <ToolbarButton
        isHighlighted={isPaused}
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={onTogglePause}
      />
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  highlighted: { backgroundColor: colors.accentFill },
}));
