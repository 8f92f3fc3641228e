import { useEffect, type ReactElement } from 'react';
import { useSetToast } from '../ui/Toast';

/** Clears the toast when a screen is pushed, because its Undo action belongs to the previous screen. */
export function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const setToast = useSetToast();
  useEffect(() => setToast(null), [setToast]);
  return children;
}
