import { noop } from 'es-toolkit/function';
import { useRef } from 'react';
import * as v from 'valibot';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { setStatus } from '../../edits/approval';
import { getChangeFormSchema } from '../../edits/change-form/formSchema';
import { toFormValues } from '../../edits/change-form/formValues';
import { deleteChanges } from '../../edits/changes';
import { getChangeName } from '../../production/changeNames';
import type { QuickChange } from '../../production/schema';
import { findNextChange, isNarrowed, type ChangeCriteria } from '../../schedule/changeFilters';
import { useServices } from '../../store/useServices';
import { useDialogs } from '../../ui/useDialogs';
import type { EditorTarget } from './editorTarget';
import { useChangeForm } from './formContext';
import { useCopyToPerformers } from './useCopyToPerformers';
import type { EditorFocus } from './useEditorFocus';
import { useSaveChange, type OnSaved, type SaveOptions } from './useSaveChange';

/** What the screen or tab around the editor supplies. */
export type EditorHost = {
  /** A pane stays open after Save. */
  isPane: boolean;
  /** "Save and next" keeps to the changes that meet these. */
  criteria: ChangeCriteria;
  onOpen: (target: EditorTarget) => void;
  onClose: () => void;
};

type CommandName =
  | 'saveAndFinish'
  | 'saveAndApprove'
  | 'saveAndOpenNext'
  | 'returnToDraft'
  | 'deleteChange'
  | 'rehearseChange'
  | 'showCopyMenu';

/** `isClosing` is true once the editor is leaving after a save or deletion, which needs no confirmation. */
export type EditorCommands = Record<CommandName, () => void> & { isClosing: () => boolean };

export function useEditorCommands(
  { isPane, criteria, onOpen, onClose }: EditorHost,
  { openGroup, revealError }: EditorFocus,
): EditorCommands {
  const { production, stored, form, editForm } = useChangeForm();
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  const saveChange = useSaveChange(production);
  const copyToPerformers = useCopyToPerformers();
  const { createId } = useServices();
  const isClosingRef = useRef(false);

  function closeEditor(): void {
    isClosingRef.current = true;
    onClose();
  }

  function submitForm(onSaved: OnSaved, options?: SaveOptions): Promise<void> {
    // `handleSubmit` re-renders every field, so it is called only to show errors.
    const values = form.getValues();
    const result = v.safeParse(getChangeFormSchema(values), values);
    return result.success
      ? saveChange(result.output, onSaved, options)
      : form.handleSubmit(noop, revealError)();
  }

  const showSaved = (change: QuickChange): void => editForm(() => toFormValues(change));
  const finishEditing = (change: QuickChange): void => (isPane ? showSaved(change) : closeEditor());

  const openNext: OnSaved = (change, saved) => {
    const next = stored && findNextChange(production, saved, change.id, criteria);
    if (stored && !next && isNarrowed(criteria)) closeEditor();
    else onOpen({ changeId: next?.id ?? createId(), isUntimed: form.getValues('isUntimed'), openGroup });
  };

  const openDuplicate: OnSaved = (change) =>
    onOpen({ changeId: createId(), sourceId: change.id, isUntimed: form.getValues('isUntimed') });

  const openStopwatch: OnSaved = (change) => {
    showSaved(change);
    navigation.navigate('Rehearse', { changeId: change.id });
  };

  const copyToEnsemble: OnSaved = async (change, saved) => {
    showSaved(change);
    if (await copyToPerformers(saved, change)) finishEditing(change);
  };

  function returnToDraft(): void {
    if (!stored) return;
    // Unsaved edits stay in the form, so undoing this cannot remove them.
    commitEdit(
      `Returned ${getChangeName(production, stored)} to draft`,
      (current, context) => setStatus(current, [stored.id], 'draft', context),
      { hasToast: true },
    );
  }

  async function deleteChange(): Promise<void> {
    if (!stored) return;
    const name = getChangeName(production, stored);
    if (!(await dialogs.confirm({ title: `Delete ${name}?`, confirmLabel: 'Delete', variant: 'danger' })))
      return;
    commitEdit(`Deleted ${name}`, (current) => deleteChanges(current, [stored.id]), { hasToast: true });
    closeEditor();
  }

  return {
    isClosing: () => isClosingRef.current,
    saveAndFinish: () => submitForm(finishEditing),
    saveAndApprove: () => submitForm(finishEditing, { approves: true }),
    saveAndOpenNext: () => submitForm(openNext),
    rehearseChange: () => submitForm(openStopwatch),
    showCopyMenu: () =>
      dialogs.showMenu('Save and copy', [
        { label: 'Duplicate', icon: 'copy-outline', onSelect: () => submitForm(openDuplicate) },
        {
          label: 'Copy to other performers',
          icon: 'people-outline',
          onSelect: () => submitForm(copyToEnsemble),
        },
      ]),
    returnToDraft,
    deleteChange,
  };
}
