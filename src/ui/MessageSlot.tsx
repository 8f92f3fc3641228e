import { useIsFocused } from '@react-navigation/native';
import { maxBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IsPaneCoveredContext } from './SplitView';
import { RADIUS } from './theme';
import { Toast } from './Toast';

/** A slot that is higher on the screen has a higher priority, so that messages are above every main action. */
const PRIORITIES = { screen: 0, tabBar: 1, actions: 2 };

type Slot = { id: string; priority: number };
type Registry = { banner?: ReactNode; activeId?: string; setSlots: Dispatch<SetStateAction<Slot[]>> };

const RegistryContext = createContext<Registry>({ setSlots: noop });

/** Shows `banner` and the toast in one of the MessageSlots among `children`, or else below them. */
export function MessageHost({ banner, children }: { banner: ReactNode; children: ReactNode }): ReactElement {
  const [slots, setSlots] = useState<Slot[]>([]);
  const activeId = maxBy(slots, (slot) => slot.priority)?.id;
  return (
    <RegistryContext value={{ banner, activeId, setSlots }}>
      {children}
      <MessageSlot position="screen" />
    </RegistryContext>
  );
}

/**
 * Where a screen's messages may appear. They take their height from the bottom of the scrolling content
 * above the slot, so they neither cover nor move a control.
 */
export function MessageSlot({
  position,
  endInset = 0,
}: {
  position: keyof typeof PRIORITIES;
  /** The width that is left free for a floating button. */
  endInset?: number;
}): ReactElement | null {
  const id = useId();
  const isPaneCovered = useContext(IsPaneCoveredContext);
  const isVisible = useIsFocused() && !isPaneCovered;
  const { banner, activeId, setSlots } = useContext(RegistryContext);

  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    setSlots((slots) => [...slots, { id, priority: PRIORITIES[position] }]);
    return () => setSlots((slots) => slots.filter((slot) => slot.id !== id));
  }, [id, isVisible, position, setSlots]);

  if (activeId !== id) return null;
  return (
    <View style={{ paddingEnd: endInset }}>
      <View style={endInset > 0 && styles.insetBanner}>{banner}</View>
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  insetBanner: { overflow: 'hidden', borderTopEndRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
});
