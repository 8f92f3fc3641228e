import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { listRecordOptions } from '../../components/pickerOptions';
import { useRecordDialogs } from '../../components/useRecordDialogs';
import {
  createBulkEdit,
  createTeamPatch,
  createTimeNeededPatch,
  getSelfChangePatch,
  hasSeveralSteps,
  type BulkPatch,
} from '../../edits/bulkEdits';
import { formatCount } from '../../format/text';
import { CHANGE_FIELDS } from '../../production/changeFields';
import { listPresentDressers } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { useDialogs } from '../../ui/useDialogs';
import { SectionDialog, TimeNeededDialog } from './bulkDialogs';

/** Returns a function that offers to set one field of all `changes`. The selection stays, for the next field. */
export function useBulkEditMenu(
  production: Production,
  changes: readonly QuickChange[],
): () => Promise<void> {
  const dialogs = useDialogs();
  const showOverlay = useShowOverlay();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const stationDialogs = useRecordDialogs('station');
  const dresserDialogs = useRecordDialogs('dresser');
  const countText = formatCount(changes.length, 'change');

  async function applyPatch(
    fieldText: string,
    getPatch: BulkPatch,
    targets: readonly QuickChange[],
  ): Promise<void> {
    const edit = await offerReapproval(
      createBulkEdit(
        targets.map((change) => change.id),
        getPatch,
      ),
    );
    if (edit)
      commitEdit(`Set ${fieldText} for ${formatCount(targets.length, 'change')}`, edit, { hasToast: true });
  }

  async function setStation(): Promise<void> {
    const ids = await stationDialogs.pickRecords({
      title: `Station for ${countText}`,
      options: listRecordOptions(production.stations),
    });
    if (ids) await applyPatch('the station', () => ({ stationId: ids[0] }), changes);
  }

  async function setDressers(): Promise<void> {
    const ids = await dresserDialogs.pickRecords({
      title: `Dressers for ${countText}`,
      options: listRecordOptions(listPresentDressers(production)),
      multipleLabel: 'Set',
    });
    if (ids?.length) await applyPatch('the dressers', createTeamPatch(ids), changes);
  }

  async function setSection(): Promise<void> {
    const section = await showOverlay<string>((close) => (
      <SectionDialog production={production} changes={changes} onClose={close} />
    ));
    if (section !== undefined) await applyPatch('the section', () => ({ section }), changes);
  }

  async function setTimeNeeded(): Promise<void> {
    const durationSec = await showOverlay<number>((close) => (
      <TimeNeededDialog production={production} changes={changes} onClose={close} />
    ));
    const targets = changes.filter((change) => !hasSeveralSteps(change));
    if (durationSec !== undefined)
      await applyPatch('the time needed', createTimeNeededPatch(durationSec), targets);
  }

  return () =>
    dialogs.showMenu(`Set for ${countText}`, [
      { label: CHANGE_FIELDS.stationId.label, icon: 'location-outline', onSelect: setStation },
      { label: CHANGE_FIELDS.dresserIds.label, icon: 'people-outline', onSelect: setDressers },
      {
        label: CHANGE_FIELDS.isSelfChange.label,
        icon: 'person-outline',
        detail: changes.some((change) => change.dresserIds.length > 0)
          ? 'Takes off their dressers'
          : undefined,
        onSelect: () => applyPatch(`“${CHANGE_FIELDS.isSelfChange.label}”`, getSelfChangePatch, changes),
      },
      { label: CHANGE_FIELDS.section.label, icon: 'bookmark-outline', onSelect: setSection },
      { label: 'Time needed', icon: 'time-outline', onSelect: setTimeNeeded },
    ]);
}
