import { uniq } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { SelectField } from '../../components/SelectField';
import { joinParts, truncateText } from '../../format/text';
import { COLUMN_FIELDS, type ColumnField } from '../../spreadsheet/import/columns/columnFields';
import { MAX_HEADER_ROW_INDEX, NO_HEADER_ROW } from '../../spreadsheet/import/columns/headerRow';
import { chooseColumnField } from '../../spreadsheet/import/columns/sheetLayout';
import { patchSheetChoices, type SheetChoices } from '../../spreadsheet/import/importChoices';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { DraftProps } from './useImportDraft';

const FIELD_OPTIONS = Object.entries(COLUMN_FIELDS).map(([id, { label }]) => ({ id, label }));
const MAX_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 100;

function formatSample(cells: readonly string[]): string {
  return truncateText(joinParts(uniq(cells.filter(Boolean)).slice(0, MAX_SAMPLE_COUNT)), MAX_SAMPLE_LENGTH);
}

/** Lets the user correct the header row and the columns of each sheet of changes. */
export function ColumnFields({ draft: { preview, choices }, commands }: DraftProps): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string>();
  const sheetOptions = preview.sheets.flatMap(({ role, table }, index) =>
    role === 'changes' ? { id: String(index), label: table.name } : [],
  );
  if (sheetOptions.length === 0) return null;

  const sheetIndex = Number((sheetOptions.find(({ id }) => id === selectedId) ?? sheetOptions[0]).id);
  const { table, layout } = preview.sheets[sheetIndex];
  const sheetChoices = choices.sheets[sheetIndex] ?? {};
  const { headerRowIndex, guesses, columns } = layout;
  const patchChoices = (patch: SheetChoices): void =>
    commands.setChoices(patchSheetChoices(choices, sheetIndex, patch));
  const headerOptions = [
    { id: String(NO_HEADER_ROW), label: 'No header row' },
    ...table.rows
      .slice(0, MAX_HEADER_ROW_INDEX)
      .map((cells, index) => ({ id: String(index), label: `Row ${index + 1}`, detail: formatSample(cells) })),
  ];
  return (
    <>
      {sheetOptions.length > 1 && (
        <SelectField
          label="Show the columns of"
          options={sheetOptions}
          value={String(sheetIndex)}
          onChange={setSelectedId}
        />
      )}
      <SelectField
        label="Header row"
        options={headerOptions}
        value={String(headerRowIndex)}
        onChange={(id) => patchChoices({ headerRowIndex: Number(id) })}
      />
      {guesses.map(({ index, heading, samples }) => (
        <Column key={index} gap="xs">
          <SelectField
            label={`“${heading}” is`}
            options={FIELD_OPTIONS}
            value={columns.fields[index]}
            onChange={(field) => patchChoices(chooseColumnField(sheetChoices, index, field as ColumnField))}
          />
          <Text variant="caption" color="muted">
            {formatSample(samples)}
          </Text>
        </Column>
      ))}
    </>
  );
}
