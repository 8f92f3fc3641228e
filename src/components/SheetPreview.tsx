import type { ReactElement } from 'react';
import { formatList, joinParts } from '../format/text';
import { summarizeRevision } from '../paperwork/revisions/revisionSummary';
import { SHEET_TITLES, type Sheet, type SheetLine, type SheetPart } from '../paperwork/sheet';
import { Column } from '../ui/layout';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SheetLineCard } from './SheetLineCard';

/** An item without a `line` is the header of its part. */
type PreviewItem = { part: SheetPart; line?: SheetLine };

function PartHeader({ sheet, part }: { sheet: Sheet; part: SheetPart }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {part.heading || SHEET_TITLES[sheet.type]}
      </Text>
      <Text variant="caption" color="muted">
        {joinParts([part.subheading, summarizeRevision(sheet, part)])}
      </Text>
      {part.removedNames.length > 0 && (
        <Notice tone="accent" text={`Removed: ${formatList(part.removedNames)}`} />
      )}
    </Column>
  );
}

/** Lists the content of `sheet` below `header`. */
export function SheetPreview({ sheet, header }: { sheet: Sheet; header?: ReactElement }): ReactElement {
  const items = sheet.parts.flatMap((part): PreviewItem[] => [
    { part },
    ...part.lines.map((line) => ({ part, line })),
  ]);
  return (
    <List
      data={items}
      getItemType={({ line }) => line?.row.kind ?? 'header'}
      renderItem={({ item: { part, line } }) =>
        line ? (
          <SheetLineCard sheet={sheet} part={part} line={line} />
        ) : (
          <PartHeader sheet={sheet} part={part} />
        )
      }
      ListHeaderComponent={header}
    />
  );
}
