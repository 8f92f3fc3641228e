import { useCommitEdit } from '../../commands/useCommitEdit';
import { usePicker } from '../../components/usePicker';
import { copyToPerformers, listPerformersAtCue } from '../../edits/copying';
import { formatCount, joinParts } from '../../format/text';
import { getChangeName } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';

/** Asks which performers get a copy of `source`, and copies it. Resolves to true if it did. */
export function useCopyToPerformers(): (production: Production, source: QuickChange) => Promise<boolean> {
  const picker = usePicker();
  const commitEdit = useCommitEdit();
  return async (production, source) => {
    const name = getChangeName(production, source);
    const idsAtCue = new Set(listPerformersAtCue(production, source));
    const options = production.performers
      .filter(({ id }) => id !== source.performerId)
      .map(({ id, name: label, role }) => ({
        id,
        label,
        detail: joinParts([role, idsAtCue.has(id) && 'already changes at this cue']),
        isDisabled: idsAtCue.has(id),
      }));
    const performerIds = await picker.pickOptions({
      title: `Copy ${name} to`,
      options,
      multipleLabel: 'Copy',
      hasSelectAll: true,
    });
    if (!performerIds?.length) return false;
    const copied = commitEdit(
      `Copied ${name} to ${formatCount(performerIds.length, 'performer')}`,
      (current, context) => copyToPerformers(current, source, performerIds, context),
      { hasToast: true },
    );
    return copied !== null;
  };
}
