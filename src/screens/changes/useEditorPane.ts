import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { TabParams } from '../../commands/routes';
import { confirmDiscard } from '../../ui/FormDialog';
import { useDialogs } from '../../ui/useDialogs';
import type { EditorTarget } from '../change-editor/editorTarget';
import type { EditorGuard } from '../change-editor/UnsavedChangesGuard';

type EditorPane = {
  /** Null while the pane is closed. */
  target: EditorTarget | null;
  guardRef: RefObject<EditorGuard | null>;
  setTarget: (target: EditorTarget | null) => void;
  /** Like `setTarget`, but asks before unsaved edits are lost. */
  requestTarget: (target: EditorTarget) => Promise<void>;
};

/** The state of the editor beside the list. Choosing another tab asks about unsaved edits, as leaving does. */
export function useEditorPane(navigation: BottomTabNavigationProp<TabParams, 'Changes'>): EditorPane {
  const dialogs = useDialogs();
  const [target, setTarget] = useState<EditorTarget | null>(null);
  const guardRef = useRef<EditorGuard>(null);

  async function requestTarget(next: EditorTarget): Promise<void> {
    const guard = guardRef.current;
    if (guard?.changeId === next.changeId) return;
    if (!guard?.hasUnsavedEdits || (await confirmDiscard(dialogs))) setTarget(next);
  }

  const guardTabChange = useEffectEvent(async () => {
    const { routes, index } = navigation.getState();
    // The tab also loses focus under a pushed screen, from which the user comes straight back.
    if (routes[index].name === 'Changes' || !guardRef.current?.hasUnsavedEdits) return;
    if (await confirmDiscard(dialogs)) setTarget(null);
    else navigation.navigate('Changes');
  });
  useEffect(() => navigation.addListener('blur', () => void guardTabChange()), [navigation]);

  return { target, guardRef, setTarget, requestTarget };
}
