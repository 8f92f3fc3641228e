import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from './Button';
import { Row, useGutter } from './layout';
import { Text } from './Text';
import { createStyleHook, MIN_TARGET_SIZE } from './theme';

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
  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <SetToastContext value={setMessage}>
      <ToastContext value={message}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Shows the current message. It takes its own space in the layout, so it never covers a control. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const gutter = useGutter();
  const message = useContext(ToastContext);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;
  return (
    <Row role="status" style={[styles.toast, { paddingHorizontal: gutter }]}>
      <Text grows>{message.text}</Text>
      {message.action && <Button variant="plain" {...message.action} />}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: { minHeight: MIN_TARGET_SIZE, backgroundColor: colors.accentSoft },
}));
