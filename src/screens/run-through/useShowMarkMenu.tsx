import { useUpdateRun } from '../../commands/useRunThrough';
import { listRecordOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import { getChangeName } from '../../production/changeNames';
import { getRecordName } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { setMarkTimes, type TypedMarkTimes } from '../../rehearsal/markTimesForm';
import { isPending, removeMark, skipChanges, type ChangeMarks } from '../../rehearsal/runMarks';
import type { MarkType } from '../../rehearsal/runThrough';
import { setUnplannedPerformer } from '../../rehearsal/unplannedChanges';
import { useShowOverlay } from '../../ui/OverlayProvider';
import { useDialogs, type Dialogs } from '../../ui/useDialogs';
import { MarkTimesDialog } from './MarkTimesDialog';

const REMOVAL_LABELS: Record<MarkType, string> = {
  exit: 'Take back the exit',
  entrance: 'Take back the entrance',
  skip: 'Take back the skip',
};

type MenuTarget = { change: QuickChange; isUnplanned: boolean; marks: ChangeMarks };

/** Returns a function that offers the corrections of one change's marks. No other change is affected. */
export function useShowMarkMenu(production: Production): (target: MenuTarget) => Promise<void> {
  const dialogs = useDialogs();
  const picker = usePicker();
  const showOverlay = useShowOverlay();
  const updateRun = useUpdateRun();

  async function typeTimes(change: QuickChange, marks: ChangeMarks): Promise<void> {
    const times = await showOverlay<TypedMarkTimes>((close) => (
      <MarkTimesDialog title={getChangeName(production, change)} marks={marks} onClose={close} />
    ));
    if (times) updateRun((run) => setMarkTimes(run, change, times));
  }

  async function pickPerformer(change: QuickChange): Promise<void> {
    const performerId = await picker.pickOption({
      title: 'Who changed?',
      options: listRecordOptions(production.performers),
      selectedIds: change.performerId ? [change.performerId] : [],
    });
    if (performerId)
      updateRun((run) =>
        setUnplannedPerformer(run, change.id, getRecordName(production, 'performer', performerId)),
      );
  }

  return ({ change, isUnplanned, marks }) => {
    const lastMark = marks.skip ?? marks.entrance ?? marks.exit;
    const items: Parameters<Dialogs['showMenu']>[1] = [];
    if (isUnplanned)
      items.push({ label: 'Say who changed', icon: 'person-outline', onSelect: () => pickPerformer(change) });
    if (lastMark) {
      items.push({
        label: REMOVAL_LABELS[lastMark.type],
        icon: 'arrow-undo-outline',
        onSelect: () => updateRun((run) => removeMark(run, change.id, lastMark.type)),
      });
    }
    if (!marks.skip)
      items.push({
        label: 'Type the times',
        icon: 'create-outline',
        onSelect: () => typeTimes(change, marks),
      });
    if (isPending(marks) && !isUnplanned) {
      items.push({
        label: 'Skip this change',
        icon: 'play-skip-forward-outline',
        onSelect: () => updateRun((run) => skipChanges(run, [change])),
      });
    }
    return dialogs.showMenu(getChangeName(production, change), items);
  };
}
