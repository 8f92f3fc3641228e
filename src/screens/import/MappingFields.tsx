import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { SelectField } from '../../components/SelectField';
import { joinParts, truncateText } from '../../format/text';
import { describeColumns } from '../../spreadsheet/import/columns';
import {
  COLUMN_FIELD_LABELS,
  MAX_HEADER_ROW_COUNT,
  type ColumnField,
} from '../../spreadsheet/import/headers';
import { guessMapping, NO_HEADER_ROW, setColumnField, type Mapping } from '../../spreadsheet/import/mapping';
import type { Table } from '../../spreadsheet/import/table';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const FIELD_OPTIONS = Object.entries(COLUMN_FIELD_LABELS).map(([id, label]) => ({ id, label }));
const SAMPLE_ROW_COUNT = 20;
const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 100;

type Props = {
  tables: Table[];
  table: Table;
  mapping: Mapping;
  onChange: (table: Table, mapping?: Mapping) => void;
};

function formatSample(cells: readonly string[]): string {
  return truncateText(joinParts(uniq(cells.filter(Boolean)).slice(0, MAX_SAMPLE_COUNT)), MAX_SAMPLE_LENGTH);
}

export function MappingFields({ tables, table, mapping, onChange }: Props): ReactElement {
  const { headerRowIndex, fields } = mapping;
  const sampleRows = table.rows.slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT);
  const tableOptions = tables.map(({ name }, index) => ({ id: String(index), label: name }));
  const headerOptions = [
    { id: String(NO_HEADER_ROW), label: 'No header row' },
    ...table.rows
      .slice(0, MAX_HEADER_ROW_COUNT)
      .map((cells, index) => ({ id: String(index), label: `Row ${index + 1}`, detail: formatSample(cells) })),
  ];
  return (
    <>
      {tables.length > 1 && (
        <SelectField
          label="Sheet"
          options={tableOptions}
          value={String(tables.indexOf(table))}
          onChange={(id) => onChange(tables[Number(id)])}
        />
      )}
      <SelectField
        label="Header row"
        options={headerOptions}
        value={String(headerRowIndex)}
        onChange={(id) => onChange(table, guessMapping(table, Number(id)))}
      />
      {describeColumns(table, mapping).headings.map((heading, index) => (
        <Column key={index} gap="xs">
          <SelectField
            label={`“${heading}” is`}
            options={FIELD_OPTIONS}
            value={fields[index] ?? ''}
            error={fields[index] === null ? 'Window start or window length?' : undefined}
            onChange={(field) => onChange(table, setColumnField(mapping, index, field as ColumnField))}
          />
          <Text variant="caption" color="muted">
            {formatSample(sampleRows.map((cells) => cells[index]))}
          </Text>
        </Column>
      ))}
    </>
  );
}
