import { useCommitEdit } from '../../commands/useCommitEdit';
import { listRecordOptions } from '../../components/pickerOptions';
import { useConfirmNewProblems } from '../../components/useConfirmNewProblems';
import { usePicker } from '../../components/usePicker';
import type { Edit } from '../../edits/edit';
import { mergeRecords } from '../../edits/mergeRecords';
import type { NamedRecord } from '../../production/schema';
import { useDialogs } from '../../ui/useDialogs';

type MergeCommands = {
  /** Asks which of the two names to keep. */
  mergePair: (first: NamedRecord, second: NamedRecord) => Promise<void>;
  /** Asks for the other record first. */
  mergeWithOther: (record: NamedRecord, candidates: readonly NamedRecord[]) => Promise<void>;
};

export function useMergeRecords(): MergeCommands {
  const dialogs = useDialogs();
  const picker = usePicker();
  const commitEdit = useCommitEdit();
  const confirmNewProblems = useConfirmNewProblems();

  async function mergePair(first: NamedRecord, second: NamedRecord): Promise<void> {
    const kept = await dialogs.askQuestion({
      title: 'Which name stays?',
      message: `${first.name} and ${second.name} become one, with all the changes of both.`,
      answers: [first, second].map((record) => ({ label: `Keep ${record.name}`, value: record })),
    });
    if (!kept) return;
    const removed = kept === first ? second : first;
    const edit: Edit = (production, context) => mergeRecords(production, removed.id, kept.id, context);
    if (await confirmNewProblems(edit, 'Merge'))
      commitEdit(`Merged ${removed.name} into ${kept.name}`, edit, { hasToast: true });
  }

  async function mergeWithOther(record: NamedRecord, candidates: readonly NamedRecord[]): Promise<void> {
    const otherId = await picker.pickOption({
      title: `Merge ${record.name} with`,
      options: listRecordOptions(candidates),
    });
    const other = candidates.find((candidate) => candidate.id === otherId);
    if (other) await mergePair(record, other);
  }

  return { mergePair, mergeWithOther };
}
