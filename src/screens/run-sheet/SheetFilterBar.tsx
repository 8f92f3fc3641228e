import type { ReactElement } from 'react';
import { listRecordOptions } from '../../components/pickerOptions';
import { usePicker } from '../../components/usePicker';
import type { SheetScope } from '../../paperwork/sheetScope';
import { getRecords } from '../../production/records';
import type { Production } from '../../production/schema';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { Chip, ChipBar } from '../../ui/Chip';

const FILTER_TYPES = ['dresser', 'performer'] as const;

export function SheetFilterBar({
  production,
  scope,
}: {
  production: Production;
  scope: SheetScope;
}): ReactElement {
  const dispatch = useAppDispatch();
  const picker = usePicker();
  const { filter } = scope;

  async function pickFilter(type: (typeof FILTER_TYPES)[number]): Promise<void> {
    const id = await picker.pickOption({
      title: `Which ${type}?`,
      options: listRecordOptions(getRecords(production, type)),
      selectedIds: filter ? [filter.id] : [],
    });
    if (id !== undefined) dispatch(workspaceUpdated({ sheetFilter: { type, id } }));
  }

  return (
    <ChipBar label="Run sheet filter">
      <Chip
        label="All"
        isSelected={filter === null}
        onPress={() => dispatch(workspaceUpdated({ sheetFilter: null }))}
      />
      {FILTER_TYPES.map((type) => (
        <Chip
          key={type}
          label={filter?.type === type ? scope.label : `By ${type}`}
          isSelected={filter?.type === type}
          onPress={() => pickFilter(type)}
        />
      ))}
    </ChipBar>
  );
}
