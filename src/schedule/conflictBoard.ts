import type { Production, QuickChange } from '../production/schema';
import { getConflicts, listPairs, type ConflictGroup, type ConflictPair } from './conflicts';
import { getSchedule } from './schedule';
import { getWarnings, type Warning } from './warnings';

const MAX_UNFOLDED_PAIR_COUNT = 3;

export type BoardItem =
  | { type: 'pair'; pair: ConflictPair }
  | { type: 'group'; group: ConflictGroup }
  | { type: 'change'; change: QuickChange }
  | { type: 'warning'; warning: Warning };

/** `count` differs from the number of items where pairs are folded into a group. */
export type BoardSection = { title: string; count: number; items: BoardItem[] };
export type Board = Record<'conflicts' | 'overruns' | 'warnings' | 'unchecked', BoardSection>;

function listGroupItems(group: ConflictGroup): BoardItem[] {
  return group.pairCount > MAX_UNFOLDED_PAIR_COUNT
    ? [{ type: 'group', group }]
    : listPairs([group]).map((pair) => ({ type: 'pair', pair }));
}

function buildChangeSection(title: string, changes: readonly QuickChange[]): BoardSection {
  return { title, count: changes.length, items: changes.map((change) => ({ type: 'change', change })) };
}

export function buildBoard(production: Production): Board {
  const { groups, pairCount } = getConflicts(production);
  const warnings = getWarnings(production);
  return {
    conflicts: { title: 'Conflicts', count: pairCount, items: groups.flatMap(listGroupItems) },
    overruns: buildChangeSection('Overrun', getSchedule(production).overruns),
    warnings: {
      title: 'Warnings',
      count: warnings.length,
      items: warnings.map((warning) => ({ type: 'warning', warning })),
    },
    unchecked: buildChangeSection('Not fully checked', getSchedule(production).unchecked),
  };
}
