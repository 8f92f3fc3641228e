import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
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

type Overlay = { id: number; content: ReactNode; close: () => void };
type Props = {
  /** Replaces an overlay that fails to render. Resetting it cancels that overlay. */
  FallbackComponent?: ComponentType<FallbackProps>;
  children: ReactNode;
};

function RethrowingFallback({ error }: FallbackProps): never {
  throw error;
}

function createShowOverlay(setOverlays: Dispatch<SetStateAction<Overlay[]>>): ShowOverlay {
  let lastId = 0;
  return <Value,>(render: (close: (value?: Value) => void) => ReactNode) =>
    new Promise<Value | undefined>((resolve) => {
      lastId += 1;
      const id = lastId;
      function close(value?: Value): void {
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
        resolve(value);
      }
      const content = render(close);
      Keyboard.dismiss();
      setOverlays((current) => [...current, { id, content, close }]);
    });
}

/** Draws dialogs as views above `children`. iOS drops a share sheet that opens while a Modal closes. */
export function OverlayProvider({ FallbackComponent = RethrowingFallback, children }: Props): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const [showOverlay] = useState(() => createShowOverlay(setOverlays));

  return (
    <OverlayContext value={showOverlay}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        <HasOverlayContext value={overlays.length > 0}>{children}</HasOverlayContext>
      </View>
      {overlays.map(({ id, content, close }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ErrorBoundary FallbackComponent={FallbackComponent} onReset={() => close()}>
            {content}
          </ErrorBoundary>
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
