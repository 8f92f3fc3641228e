import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE, RADIUS, SPACE, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'onDanger',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof FOREGROUND_COLORS;
type Props = TouchableProps & {
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  grows?: boolean;
};

export function Button({
  variant = 'secondary',
  icon,
  isLarge,
  grows,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const color = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, styles[variant], isLarge && styles.large, grows && styles.growing, style]}
    >
      {icon && <Icon name={icon} color={color} size={isLarge ? 24 : 18} />}
      <Text variant={isLarge ? 'title' : 'strong'} color={color} isCentered>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  color,
  style,
  ...props
}: TouchableProps & { icon: IconName; color?: ColorName }): ReactElement {
  return (
    <Touchable {...props} style={[useStyles().icon, style]}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

/** Places `grows` buttons side by side, wrapping when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wraps style={useStyles().row}>
      {children}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.accentSoft },
  plain: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colors.dangerFill },
  large: { minHeight: 64 },
  growing: { flexGrow: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  row: { alignItems: 'stretch' },
}));
