import type { ReactElement } from 'react';
import { ListNotice } from '../../components/ListNotice';
import { formatCount, formatList } from '../../format/text';
import { listDifferences, type AffectedSheet } from '../../paperwork/revisions/revisionSummary';
import { SHEET_TITLES, type Sheet } from '../../paperwork/sheet';
import type { SheetType } from '../../paperwork/sheetTypes';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { Text } from '../../ui/Text';

type Props = { sheet: Sheet; affectedSheets: AffectedSheet[]; onSelect: (type: SheetType) => void };

/** What differs on `sheet` since it last went out, and whose sheets need printing again. */
export function RevisionCard({ sheet, affectedSheets, onSelect }: Props): ReactElement {
  const differences = listDifferences(sheet);
  return (
    <Card>
      <Text role="heading" variant="heading">
        What changed
      </Text>
      {differences.length === 0 && <Text color="muted">Nothing on this sheet since its last issue.</Text>}
      <ListNotice
        tone="accent"
        title={`${formatCount(differences.length, 'difference')} on this sheet since its last issue`}
        items={differences}
        describeItem={String}
      />
      {affectedSheets.length > 0 && (
        <Column gap="none">
          <Text variant="label" color="muted">
            Sheets to hand out again
          </Text>
          {affectedSheets.map(({ type, headings }) => (
            <OptionRow
              key={type}
              icon="print-outline"
              label={SHEET_TITLES[type]}
              detail={formatList(headings)}
              onPress={() => onSelect(type)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
