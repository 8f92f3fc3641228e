import type { ReactElement } from 'react';
import { listChangeOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import { getRowText, type TaskRow } from '../../paperwork/parts/sheetRows';
import { createCarryRow, createPresetRow, UNASSIGNED_CARRIES_HEADING } from '../../paperwork/parts/taskRows';
import type { SheetScope } from '../../paperwork/sheetScope';
import { findUnassignedWork } from '../../paperwork/tracks/unassignedWork';
import type { Production } from '../../production/schema';
import type { Preset } from '../../schedule/costumes';
import { STAFFING_LABELS } from '../../schedule/staffing';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { useDialogs } from '../../ui/useDialogs';

type Props = {
  production: Production;
  scope: SheetScope;
  presets: readonly Preset[];
  onRestart: (() => void) | undefined;
  onInspect: (changeId: string) => void;
};

/** The way back to the top, and what lies outside the sequence: presets, and work that has nobody. */
export function WingsShortcuts({ production, scope, presets, onRestart, onInspect }: Props): ReactElement {
  const dialogs = useDialogs();
  const picker = usePicker();
  const unassigned = findUnassignedWork(production, scope, 'dresser');

  function showTasks(title: string, rows: readonly TaskRow[]): Promise<void> {
    return dialogs.alert(
      title,
      '',
      rows.map((row) => ({ heading: getRowText(row), listLines: () => [] })),
    );
  }

  async function pickUnassignedChange(): Promise<void> {
    const id = await picker.pickOption({
      title: STAFFING_LABELS.noDresser,
      options: listChangeOptions(production, unassigned.changes),
    });
    if (id !== undefined) onInspect(id);
  }

  return (
    <Row wraps gap="xs">
      {onRestart && <Chip icon="play-skip-back" label="From the top" onPress={onRestart} />}
      {presets.length > 0 && (
        <Chip
          label={`Presets (${presets.length})`}
          onPress={() =>
            showTasks(
              'Before the show',
              presets.map((preset) => createPresetRow(production, preset)),
            )
          }
        />
      )}
      {unassigned.changes.length > 0 && (
        <Chip
          label={`${STAFFING_LABELS.noDresser} (${unassigned.changes.length})`}
          onPress={pickUnassignedChange}
        />
      )}
      {unassigned.carries.length > 0 && (
        <Chip
          label={`Not carried (${unassigned.carries.length})`}
          onPress={() =>
            showTasks(
              UNASSIGNED_CARRIES_HEADING,
              unassigned.carries.map((carry) => createCarryRow(production, carry, null)),
            )
          }
        />
      )}
    </Row>
  );
}
