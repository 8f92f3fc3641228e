import type { NamedRecords } from '../../edits/namedRecords';
import { guessMapping, guessTableIndex, type Mapping } from './mapping';
import { buildProposal, type ImportProposal } from './proposal';
import type { Table } from './table';

/** A choice of table and mapping, with the proposal that follows from it. */
export type Interpretation = { table: Table; mapping: Mapping; proposal: ImportProposal };

export function interpretTable(table: Table, mapping = guessMapping(table)): Interpretation {
  return { table, mapping, proposal: buildProposal(table, mapping) };
}

export function guessInterpretation(tables: readonly Table[]): Interpretation {
  const { table, mapping, proposal } = interpretTable(tables[guessTableIndex(tables)]);
  const listRows = (name: string): string[][] =>
    tables.find((other) => other.name === name)?.rows.slice(1) ?? [];
  const records: NamedRecords = {
    stations: listRows('Stations').map(([name, area, holds]) => ({ name, area, capacity: Number(holds) })),
    walks: listRows('Walks').map(([from, to, seconds]) => ({
      areas: [from, to],
      durationSec: Number(seconds),
    })),
    looks: listRows('Looks').map(([performer, name, garmentNotes]) => ({ performer, name, garmentNotes })),
  };
  return { table, mapping, proposal: { ...proposal, records } };
}
