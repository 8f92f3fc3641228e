import type { ReactElement } from 'react';
import { formatList } from '../../format/text';
import type { RevisionLog } from '../../paperwork/revisions/revisionLog';
import { listAffectedSheets } from '../../paperwork/revisions/revisionSummary';
import { SHEET_TITLES } from '../../paperwork/sheet';
import type { SheetType } from '../../paperwork/sheetTypes';
import type { Production } from '../../production/schema';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { OptionRow } from '../../ui/OptionRow';
import { Text } from '../../ui/Text';

type Props = {
  production: Production;
  log: RevisionLog;
  selectedType: SheetType | null;
  onSelect: (type: SheetType) => void;
};

/** Whose sheets differ from the ones they have. A tap sets up the export of just those. */
export function AffectedSheetsCard({ production, log, selectedType, onSelect }: Props): ReactElement | null {
  const affectedSheets = listAffectedSheets(production, log);
  if (affectedSheets.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="strong">
        Revision {log.revision}: sheets to hand out again
      </Text>
      <Column gap="none">
        {affectedSheets.map(({ type, headings }) => (
          <OptionRow
            key={type}
            icon={type === selectedType ? 'checkmark-circle' : 'print-outline'}
            label={SHEET_TITLES[type]}
            detail={formatList(headings)}
            onPress={() => onSelect(type)}
          />
        ))}
      </Column>
    </Card>
  );
}
