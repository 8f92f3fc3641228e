import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** Shows an overlay and resolves with the value passed to `close`. */
export type ShowOverlay = <Value = void>(
  render: (close: (value?: Value) => void) => ReactNode,
) => Promise<Value | undefined>;

const OverlayContext = createContext<ShowOverlay | null>(null);

export function useShowOverlay(): ShowOverlay {
  const showOverlay = useContext(OverlayContext);
  if (!showOverlay) throw new Error('useShowOverlay must be called inside an OverlayProvider');
  return showOverlay;
}

const HasOverlayContext = createContext(false);

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}

/** Draws dialogs as views above `children`. iOS drops a share sheet that opens while a Modal closes. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<{ id: number; content: ReactNode }[]>([]);
  const lastIdRef = useRef(0);

  const showOverlay = useCallback<ShowOverlay>(
    (render) =>
      new Promise((resolve) => {
        lastIdRef.current += 1;
        const id = lastIdRef.current;
        const content = render((value) => {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          resolve(value);
        });
        Keyboard.dismiss();
        setOverlays((current) => [...current, { id, content }]);
      }),
    [],
  );

  return (
    <OverlayContext value={showOverlay}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        <HasOverlayContext value={overlays.length > 0}>{children}</HasOverlayContext>
      </View>
      {overlays.map(({ id, content }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
