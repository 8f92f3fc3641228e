import { guessMapping, guessTableIndex, type Mapping } from './mapping';
import { buildProposal, type ImportProposal } from './proposal';
import type { Table } from './table';

/** A choice of table and mapping, with the proposal that follows from it. */
export type Interpretation = { table: Table; mapping: Mapping; proposal: ImportProposal };

export function interpretTable(table: Table, mapping = guessMapping(table)): Interpretation {
  return { table, mapping, proposal: buildProposal(table, mapping) };
}

export function guessInterpretation(tables: readonly Table[]): Interpretation {
  return interpretTable(tables[guessTableIndex(tables)]);
}
