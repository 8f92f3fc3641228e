import { useMemo, useState, type ReactElement } from 'react';
import { useOpenChange } from '../../commands/useOpenChange';
import { ChangeCard } from '../../components/ChangeCard';
import { formatCount } from '../../format/text';
import type { Production } from '../../production/schema';
import { buildBoard, type Board, type BoardItem } from '../../schedule/conflictBoard';
import { getSchedule } from '../../schedule/schedule';
import { useProduction } from '../../store/storeHooks';
import { Chip, ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { TimelineCard } from '../timeline/TimelineCard';
import { GroupCard, PairCard } from './conflictCards';
import { DresserPlanButtons } from './DresserPlanButtons';
import { WarningCard } from './WarningCard';

type BoardRow = BoardItem | { type: 'heading'; title: string } | { type: 'overview'; board: Board };

function BoardRowView({ production, row }: { production: Production; row: BoardRow }): ReactElement {
  const openChange = useOpenChange();
  switch (row.type) {
    case 'overview':
      return <Overview production={production} board={row.board} />;
    case 'heading':
      return (
        <Text role="heading" variant="heading">
          {row.title}
        </Text>
      );
    case 'pair':
      return <PairCard production={production} pair={row.pair} />;
    case 'group':
      return <GroupCard production={production} group={row.group} />;
    case 'change':
      return <ChangeCard production={production} change={row.change} onPress={openChange} />;
    case 'warning':
      return <WarningCard production={production} warning={row.warning} />;
  }
}

function Overview({ production, board }: { production: Production; board: Board }): ReactElement {
  const uncheckedText = `${formatCount(board.unchecked.count, 'change')} could not be fully checked: no time, station or dresser.`;
  return (
    <Column>
      {board.conflicts.count + board.overruns.count === 0 && (
        <EmptyState
          icon="checkmark-done"
          title="No conflicts found in entered data"
          message={board.unchecked.count > 0 ? uncheckedText : undefined}
        />
      )}
      <DresserPlanButtons production={production} />
      {getSchedule(production).bookings.length > 0 && <TimelineCard production={production} />}
    </Column>
  );
}

export function ConflictsTab(): ReactElement {
  const production = useProduction();
  const board = useMemo(() => buildBoard(production), [production]);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const sections = Object.values(board).filter((section) => section.count > 0);
  const selected = sections.find((section) => section.title === selectedTitle);
  const rows = (selected ? [selected] : sections).flatMap(({ title, items }): BoardRow[] => [
    { type: 'heading', title },
    ...items,
  ]);
  // A row, not a list header: FlashList leaves rows blank until the next scroll when a tall header shrinks.
  if (!selected) rows.unshift({ type: 'overview', board });
  return (
    <Column grows gap="none">
      {sections.length > 0 && (
        <ChipBar label="Section">
          <Chip label="All" isSelected={!selected} onPress={() => setSelectedTitle(null)} />
          {sections.map((section) => (
            <Chip
              key={section.title}
              label={`${section.title} (${section.count})`}
              isSelected={section === selected}
              onPress={() => setSelectedTitle(section.title)}
            />
          ))}
        </ChipBar>
      )}
      <List
        data={rows}
        getItemType={(row) => row.type}
        scrollResetKey={selected?.title ?? ''}
        renderItem={({ item }) => <BoardRowView production={production} row={item} />}
      />
    </Column>
  );
}
