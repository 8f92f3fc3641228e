import { partition, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Production, QuickChange } from '../production/schema';
import { getConflicts, listPairs, type ConflictGroup, type ConflictPair } from './conflicts';
import { getSchedule } from './schedule';
import { getStaffingProblem, STAFFING_LABELS, type StaffingProblem } from './staffing';
import { getWarnings, type Warning } from './warnings';

const MAX_UNFOLDED_PAIR_COUNT = 3;
/** A larger group is classified as a whole, not pair by pair. */
const MAX_ENUMERATED_PAIR_COUNT = 100;

/** `needsDecision` is true when taking turns is known not to clear the pair. */
type PairItem = { type: 'pair'; pair: ConflictPair; needsDecision: boolean };
/** Folds `pairCount` of the conflicts of `group`, which involve `changes`. */
export type GroupItem = {
  type: 'group';
  group: ConflictGroup;
  pairCount: number;
  firstPair: ConflictPair;
  changes: QuickChange[];
};

export type BoardItem =
  | PairItem
  | GroupItem
  | { type: 'change' | 'staffing'; change: QuickChange }
  | { type: 'warning'; warning: Warning };

/** `category` names the filter that shows the section. `count` counts every pair of a folded group. */
export type BoardSection = { category: string; title: string; count: number; items: BoardItem[] };

const CONFLICTS_CATEGORY = 'Conflicts';

function foldGroup(group: ConflictGroup): GroupItem {
  const changes = group.claims.map(({ booking }) => booking.change);
  return { type: 'group', group, pairCount: group.pairCount, firstPair: listPairs([group], 1)[0], changes };
}

function listPairItems(
  group: ConflictGroup,
  pairs: readonly ConflictPair[],
  needsDecision: boolean,
): BoardItem[] {
  if (pairs.length <= MAX_UNFOLDED_PAIR_COUNT)
    return pairs.map((pair) => ({ type: 'pair', pair, needsDecision }));
  const changes = uniq(pairs.flatMap((pair) => [pair.changeA, pair.changeB]));
  return [{ type: 'group', group, pairCount: pairs.length, firstPair: pairs[0], changes }];
}

function buildSection(title: string, items: BoardItem[], category = title): BoardSection {
  return {
    category,
    title,
    items,
    count: sumBy(items, (item) => (item.type === 'group' ? item.pairCount : 1)),
  };
}

/** Tells which conflicts clear if changes take turns. */
export type TurnOutcome = {
  isPairCleared: (pair: ConflictPair) => boolean;
  isGroupCleared: (group: ConflictGroup) => boolean;
};

function buildConflictSections(groups: readonly ConflictGroup[], outcome?: TurnOutcome): BoardSection[] {
  if (!outcome) {
    const items = groups.flatMap((group) =>
      group.pairCount > MAX_UNFOLDED_PAIR_COUNT
        ? foldGroup(group)
        : listPairItems(group, listPairs([group]), false),
    );
    return [buildSection(CONFLICTS_CATEGORY, items)];
  }
  const decisionItems: BoardItem[] = [];
  const turnItems: BoardItem[] = [];
  for (const group of groups) {
    if (group.pairCount > MAX_ENUMERATED_PAIR_COUNT) {
      (outcome.isGroupCleared(group) ? turnItems : decisionItems).push(foldGroup(group));
      continue;
    }
    const [cleared, remaining] = partition(listPairs([group]), outcome.isPairCleared);
    decisionItems.push(...listPairItems(group, remaining, true));
    turnItems.push(...listPairItems(group, cleared, false));
  }
  return [
    buildSection('Needs your decision', decisionItems, CONFLICTS_CATEGORY),
    buildSection('Clear by taking turns', turnItems, CONFLICTS_CATEGORY),
  ];
}

/** Lists the sections that have something in them, decisions first. Without `outcome`, conflicts are one section. */
export function buildBoard(production: Production, outcome?: TurnOutcome): BoardSection[] {
  const { overruns, understaffed, unchecked } = getSchedule(production);
  const [firstConflicts, ...otherConflicts] = buildConflictSections(getConflicts(production).groups, outcome);
  const buildStaffingSection = (problem: StaffingProblem): BoardSection =>
    buildSection(
      STAFFING_LABELS[problem],
      understaffed
        .filter((change) => getStaffingProblem(change) === problem)
        .map((change) => ({ type: 'staffing', change })),
    );
  return [
    firstConflicts,
    buildSection(
      'Overrun',
      overruns.map((change) => ({ type: 'change', change })),
    ),
    buildStaffingSection('noDresser'),
    buildStaffingSection('shortHanded'),
    ...otherConflicts,
    buildSection(
      'Warnings',
      getWarnings(production).map((warning) => ({ type: 'warning', warning })),
    ),
    buildSection(
      'Not fully checked',
      unchecked
        .filter((change) => getStaffingProblem(change) !== 'noDresser')
        .map((change) => ({ type: 'change', change })),
    ),
  ].filter((section) => section.count > 0);
}
