import { noop } from 'es-toolkit/function';
import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { listRecordOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import { deleteChanges } from '../../edits/changes';
import { copyToPerformers } from '../../edits/copying';
import { getChangeFormSchema, type ChangeFormValues } from '../../edits/forms';
import { formatCount } from '../../format/text';
import type { ChangeFields, Production, QuickChange } from '../../production/schema';
import { useServices } from '../../store/useServices';
import { useSetToast } from '../../ui/Toast';
import { useDialogs } from '../../ui/useDialogs';
import { useSaveChange, type OnSaved } from './useSaveChange';

type CommandName =
  | 'saveAndClose'
  | 'saveAndApprove'
  | 'saveAndOpenNext'
  | 'returnToDraft'
  | 'deleteChange'
  | 'rehearseChange'
  | 'showCopyMenu';

/** `isClosing` is true once the editor is leaving after a save or deletion, which needs no confirmation. */
export type EditorCommands = Record<CommandName, () => void> & { isClosing: () => boolean };

export function useEditorCommands(
  form: UseFormReturn<ChangeFormValues, unknown, ChangeFields>,
  production: Production,
  stored: QuickChange | undefined,
): EditorCommands {
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const picker = usePicker();
  const setToast = useSetToast();
  const commitEdit = useCommitEdit();
  const saveChange = useSaveChange(production);
  const { createId } = useServices();
  const isClosingRef = useRef(false);

  function closeEditor(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  function submitForm(onSaved: OnSaved | null, status?: QuickChange['status']): Promise<void> {
    // `handleSubmit` re-renders every field, so it is called only to show errors.
    const values = form.getValues();
    const result = v.safeParse(getChangeFormSchema(values), values);
    if (result.success) return saveChange(result.output, onSaved, status);
    return form.handleSubmit(
      noop,
      // Text fields scroll into view by taking focus. A look picker cannot, so its error is repeated here.
      (errors) => setToast(errors.toLookId?.message ? { text: errors.toLookId.message } : null),
    )();
  }

  const openNext: OnSaved = (change, saved) => {
    const next = stored && saved.changes.find((other) => other.cueOrder > change.cueOrder);
    navigation.setParams({ changeId: next?.id ?? createId(), sourceId: undefined });
  };

  const openDuplicate: OnSaved = (change) =>
    navigation.setParams({ changeId: createId(), sourceId: change.id });

  const openStopwatch: OnSaved = (change) =>
    change.steps.length > 0
      ? navigation.navigate('Rehearse', { changeId: change.id })
      : dialogs.alert('No steps', 'Add the steps first. The stopwatch times each one.');

  const copyToEnsemble: OnSaved = async (change, saved) => {
    const options = listRecordOptions(saved.performers, change.performerId);
    const performerIds = await picker.pickOptions({
      title: `Copy ${change.cueLabel} to`,
      options,
      multipleLabel: 'Copy',
    });
    if (!performerIds?.length) return;
    const description = `Copied ${change.cueLabel} to ${formatCount(performerIds.length, 'performer')}`;
    if (
      commitEdit(
        description,
        (current, context) => copyToPerformers(current, change, performerIds, context),
        { hasToast: true },
      )
    )
      closeEditor();
  };

  return {
    isClosing: () => isClosingRef.current,
    saveAndClose: () => submitForm(closeEditor),
    saveAndApprove: () => submitForm(closeEditor, 'approved'),
    saveAndOpenNext: () => submitForm(openNext),
    returnToDraft: () => submitForm(null, 'draft'),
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
    async deleteChange() {
      if (
        !stored ||
        !(await dialogs.confirm({
          title: `Delete ${stored.cueLabel}?`,
          confirmLabel: 'Delete',
          variant: 'danger',
        }))
      )
        return;
      commitEdit(`Deleted ${stored.cueLabel}`, (current) => deleteChanges(current, [stored.id]), {
        hasToast: true,
      });
      closeEditor();
    },
  };
}
