import { useRootNavigation } from '../../commands/routes';
import { useAddProduction } from '../../commands/useAddProduction';
import { REJECTED_EDIT_TITLE } from '../../commands/useCommitEdit';
import { restoreProduction } from '../../edits/productions';
import { formatDateTime } from '../../format/dateText';
import { formatList } from '../../format/text';
import type { Production } from '../../production/schema';
import type { Backup } from '../../store/backupFile';
import { openProduction } from '../../store/libraryThunks';
import { planReplacement, type Replacement } from '../../store/replacement';
import { loadLocalCopies, replaceOpenProduction } from '../../store/replacementThunks';
import { selectTitles } from '../../store/selectors';
import { useAppStore } from '../../store/storeHooks';
import { getWorkspaceLabel } from '../../store/workspace';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { useDialogs } from '../../ui/useDialogs';
import { ReplaceDialog, type ReplaceAnswer } from './ReplaceDialog';

const PROGRESS_TITLE = 'Opening the backup…';

/** Adds a backup as a new production or, if the user chooses, replaces a local copy of the same show. */
export function useOpenBackup(): (backup: Backup) => Promise<void> {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const showOverlay = useShowOverlay();
  const addProduction = useAddProduction();

  async function addBackup(backup: Backup): Promise<void> {
    const titles = selectTitles(store.getState());
    const added = await dialogs.runWithProgress(PROGRESS_TITLE, () =>
      addProduction((context) => restoreProduction(backup.production, titles, context), backup.workspace),
    );
    if (added) navigation.navigate('Home');
  }

  async function offerIdenticalCopy(backup: Backup, local: Production): Promise<void> {
    const answer = await dialogs.askQuestion({
      title: 'Already up to date',
      message: `“${local.title}” on this device is the same as this backup.`,
      answers: [
        { label: 'Keep both', value: 'keepBoth', variant: 'secondary' },
        { label: 'Open', value: 'open' },
      ],
    });
    if (answer === 'keepBoth') await addBackup(backup);
    if (answer === 'open') navigation.navigate('Home');
  }

  async function offerReplacement(
    backup: Backup,
    local: Production,
    replacement: Replacement,
  ): Promise<void> {
    const answer = await showOverlay<ReplaceAnswer>((close) => (
      <ReplaceDialog local={local} replacement={replacement} onClose={close} />
    ));
    if (answer?.type === 'keepBoth') await addBackup(backup);
    if (answer?.type !== 'replace') return;
    const result = store.dispatch(replaceOpenProduction(replacement.production, answer.workspace));
    if (result.ok) navigation.navigate('Home');
    else await dialogs.alert(REJECTED_EDIT_TITLE, result.message);
  }

  async function compareWithCopy(backup: Backup, local: Production): Promise<void> {
    if (!(await store.dispatch(openProduction(local.id)))) return;
    const state = store.getState();
    const replacement = await dialogs.runWithProgress(PROGRESS_TITLE, () =>
      planReplacement(
        { production: local, workspace: state.openProduction.workspace },
        backup,
        selectTitles(state),
      ),
    );
    if (replacement.differences.length === 0) await offerIdenticalCopy(backup, local);
    else await offerReplacement(backup, local, replacement);
  }

  return async (backup) => {
    if (backup.damagedFields.length > 0) {
      const fieldsText = formatList(backup.damagedFields, (field) => `the ${getWorkspaceLabel(field)}`);
      await dialogs.alert(
        'Part of this backup is damaged',
        `It opens without ${fieldsText}. Every change is there.`,
      );
    }
    const copies = await store.dispatch(loadLocalCopies(backup.production));
    if (copies.length === 0) return addBackup(backup);
    if (copies.length === 1) return compareWithCopy(backup, copies[0]);
    return dialogs.showMenu('Compare the backup with which copy?', [
      ...copies.map((copy) => ({
        label: copy.title,
        detail: `Edited ${formatDateTime(copy.updatedAt)}`,
        icon: 'git-compare-outline' as const,
        onSelect: () => compareWithCopy(backup, copy),
      })),
      { label: 'Add it as another production', icon: 'add', onSelect: () => addBackup(backup) },
    ]);
  };
}
