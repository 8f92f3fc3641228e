import { sortBy } from 'es-toolkit/array';
import * as v from 'valibot';
import type { NamedRecords } from '../../edits/namedRecords';
import { formatCount } from '../../format/text';
import { fieldSchemas } from '../../production/fieldSchemas';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT } from '../../production/limits';
import { CellReader, type ImportProblem } from './cellReader';
import { readChange, type ProposedChange } from './changeReader';
import { describeColumns, type Columns, type Row } from './columns';
import type { Mapping } from './mapping';
import { groupRows, type SkippedRow } from './rowGroups';
import type { Table } from './table';

/** What an import would add. `changes` is sorted by `cueOrder`. Nothing is saved yet. */
export type ImportProposal = {
  changes: (ProposedChange & { cueOrder: number })[];
  problems: ImportProblem[];
  skippedRows: SkippedRow[];
  records?: NamedRecords;
};

function createBlockedProposal(message: string, heading = ''): ImportProposal {
  return {
    changes: [],
    problems: [{ rowNumber: null, heading, message, isBlocking: true }],
    skippedRows: [],
  };
}

/** Returns the cue order of each group, or null unless all of them are valid and distinct. */
function readCueOrders(groups: readonly Row[][], columns: Columns): number[] | null {
  const cueOrders = groups.map((rows) =>
    Number(
      columns
        .getCell(rows[0], 'cueOrder')
        .normalize('NFKC')
        .replace(/,(?=\d{3}$)/, ''),
    ),
  );
  const isValid =
    cueOrders.every((cueOrder) => v.is(fieldSchemas.cueOrder, cueOrder)) &&
    new Set(cueOrders).size === cueOrders.length;
  return isValid ? cueOrders : null;
}

export function buildProposal(table: Table, mapping: Mapping): ImportProposal {
  const columns = describeColumns(table, mapping);
  if (mapping.fields.includes(null)) {
    return createBlockedProposal(
      'Is this column when each change starts, or how long it lasts? Choose one, or head it “Start” or “Length”.',
      columns.headings[mapping.fields.indexOf(null)],
    );
  }
  if (mapping.fields.every((field) => field === 'unmapped' || field === 'excluded')) {
    return createBlockedProposal(
      'No header row was found. Choose what each column holds, or add headings such as Cue, Start, Length and Performer.',
    );
  }
  const { groups, skippedRows } = groupRows(table, mapping.headerRowIndex, columns);
  if (groups.length === 0) return createBlockedProposal('There are no changes below the header row.');
  if (groups.length > MAX_CHANGE_COUNT)
    return createBlockedProposal(
      `${LIMIT_MESSAGES.changeCount} This sheet has ${formatCount(groups.length, 'change')}.`,
    );

  const cueOrders = readCueOrders(groups, columns);
  const results = groups.map((rows, index) => {
    const reader = new CellReader(columns);
    const cueOrderCell = reader.getCell(rows[0], 'cueOrder');
    if (!cueOrders && cueOrderCell.text !== '' && Number(cueOrderCell.text) !== index + 1) {
      reader.moveToNotes(
        cueOrderCell,
        'gives way to the row order, because this column is not all different whole numbers',
      );
    }
    return {
      change: {
        ...readChange(reader, rows),
        cueOrder: cueOrders?.[index] ?? index + 1,
        section:
          skippedRows
            .filter((row) => row.reason === 'a heading' && row.rowNumber < rows[0].number)
            .at(-1)
            ?.text.slice(0, 60) ?? '',
      },
      problems: reader.problems,
    };
  });
  return {
    changes: sortBy(
      results.map((result) => result.change),
      ['cueOrder'],
    ),
    problems: results.flatMap((result) => result.problems),
    skippedRows,
  };
}
