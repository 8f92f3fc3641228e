import { noop } from 'es-toolkit/function';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from './Button';
import { Row, useGutter } from './layout';
import { Text } from './Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACE } from './theme';
import { useValueAfterPaint } from './useValueAfterPaint';

const TOAST_DURATION_MS = 6000;

type ToastMessage = { text: string; action?: { label: string; onPress: () => void } };
type SetToast = (message: ToastMessage | null) => void;

const ToastContext = createContext<ToastMessage | null>(null);
const SetToastContext = createContext<SetToast>(noop);

export function useSetToast(): SetToast {
  return useContext(SetToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  // The result of an action is painted before the message about it.
  const paintedMessage = useValueAfterPaint(message);
  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <SetToastContext value={setMessage}>
      <ToastContext value={paintedMessage === message ? message : null}>{children}</ToastContext>
    </SetToastContext>
  );
}

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const gutter = useGutter();
  const message = useContext(ToastContext);
  if (!message) return null;
  return (
    <Row role="status" gap="xs" style={[styles.toast, { marginHorizontal: gutter }]}>
      <Text
        grows
        variant="chip"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {message.text}
      </Text>
      {message.action && <Button variant="plain" {...message.action} />}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACE.sm,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
  text: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
}));
