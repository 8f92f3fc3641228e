import { intersection } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { ListNotice } from '../../../components/ListNotice';
import { listChangeOptions } from '../../../components/pickerOptions';
import { usePicker } from '../../../components/usePicker';
import { formatWindow } from '../../../format/showClock';
import { formatCount, joinParts } from '../../../format/text';
import { getChangeName } from '../../../production/changeNames';
import type { Production, QuickChange } from '../../../production/schema';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';

type Props = {
  production: Production;
  changes: QuickChange[];
  deletedIds: readonly string[];
  onChange: (deletedIds: string[]) => void;
};

/** Lists the changes whose window lies wholly inside a cut, and asks whether to keep or delete them. */
export function EmptiedWindows({ production, changes, deletedIds, onChange }: Props): ReactElement | null {
  const picker = usePicker();
  if (changes.length === 0) return null;
  const changeIds = changes.map((change) => change.id);
  const selectedIds = intersection(changeIds, deletedIds);
  const isAllKept = selectedIds.length === 0;
  const isAllDeleted = selectedIds.length === changes.length;

  async function pickDeletedIds(): Promise<void> {
    const pickedIds = await picker.pickOptions({
      title: 'Delete which changes?',
      options: listChangeOptions(production, changes),
      selectedIds,
      multipleLabel: 'Done',
    });
    if (pickedIds) onChange(pickedIds);
  }

  return (
    <ListNotice
      title={`${formatCount(changes.length, 'window is', 'windows are')} left with no time`}
      tone="warning"
      items={changes}
      describeItem={(change) =>
        joinParts([
          getChangeName(production, change),
          formatWindow(change.windowStartSec, change.windowLengthSec),
          selectedIds.includes(change.id) ? 'will be deleted' : 'will be kept, untimed',
        ])
      }
    >
      <Row wraps role="radiogroup" aria-label="Windows with no time">
        <Chip label="Keep untimed" isSelected={isAllKept} onPress={() => onChange([])} />
        <Chip label="Delete" isSelected={isAllDeleted} onPress={() => onChange(changeIds)} />
        {changes.length > 1 && (
          <Chip label="Delete some" isSelected={!isAllKept && !isAllDeleted} onPress={pickDeletedIds} />
        )}
      </Row>
    </ListNotice>
  );
}
