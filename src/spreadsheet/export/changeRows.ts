import { mapValues } from 'es-toolkit/object';
import { formatOptionalClock } from '../../format/showClock';
import { resolveNames, SELF_NAME } from '../../production/changeNames';
import { findRecordByName, getRecordName } from '../../production/records';
import { SELF_OWNER_ID, type Production, type QuickChange, type Step } from '../../production/schema';
import type { ColumnField } from '../import/columns/columnFields';
import { NO_SECTION_HEADING } from '../workbookFormat';
import { protectStepDescription, protectText } from './literalText';

type Cells = Partial<Record<ColumnField, string | number>>;

/** A row of the Changes sheet. A `step` row continues the `change` row above it. */
export type ChangeRow = { type: 'section' | 'change' | 'step'; cells: Cells };

export function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : '';
}

/** Returns "Self", in as many brackets as it takes to differ from every dresser's name. */
function chooseSelfText({ dressers }: Production): string {
  let text = SELF_NAME;
  while (findRecordByName(dressers, text)) text = `(${text})`;
  return text;
}

function buildStepCells(production: Production, step: Step, selfText: string): Cells {
  return {
    step: protectStepDescription(step.description, step.durationSec !== null),
    stepDuration: step.durationSec ?? '',
    stepOwner:
      step.ownerId === SELF_OWNER_ID
        ? selfText
        : protectText(getRecordName(production, 'dresser', step.ownerId)),
    isWithPrevious: formatFlag(step.isWithPrevious),
  };
}

function buildChangeCells(production: Production, change: QuickChange, selfText: string): Cells {
  const { dressers, ...names } = resolveNames(production, change);
  const { windowStartSec: startSec, windowLengthSec: lengthSec } = change;
  return {
    ...mapValues(names, (name) => protectText(name)),
    cueLabel: protectText(change.cueLabel),
    start: formatOptionalClock(startSec, ''),
    // Only one of entrance and length is written, so that an edit cannot make them disagree.
    end: formatOptionalClock(startSec === null || lengthSec === null ? null : startSec + lengthSec, ''),
    length: formatOptionalClock(startSec === null ? lengthSec : null, ''),
    dressers: change.isSelfChange
      ? selfText
      : protectText(
          dressers.join('; '),
          dressers.some((name) => protectText(name) !== name),
        ),
    notes: protectText(change.notes),
    wait: formatOptionalClock(change.waitSec, ''),
    teamSize: change.teamSize > dressers.length ? change.teamSize : '',
    isBackToBack: formatFlag(change.isBackToBack),
    isUnrehearsed: formatFlag(change.isUnrehearsed),
    cueOrder: change.cueOrder,
  };
}

/** Lays out every change with a row for each step, and a heading row wherever the section changes. */
export function buildChangeRows(production: Production): ChangeRow[] {
  const selfText = chooseSelfText(production);
  return production.changes.flatMap((change, index): ChangeRow[] => {
    const [firstStep, ...otherSteps] = change.steps.map((step) => buildStepCells(production, step, selfText));
    const rows: ChangeRow[] = [
      { type: 'change', cells: { ...buildChangeCells(production, change, selfText), ...firstStep } },
      ...otherSteps.map((cells): ChangeRow => ({ type: 'step', cells })),
    ];
    if (change.section === (production.changes[index - 1]?.section ?? '')) return rows;
    const heading = protectText(change.section, change.section === NO_SECTION_HEADING) || NO_SECTION_HEADING;
    return [{ type: 'section', cells: { cueLabel: heading } }, ...rows];
  });
}
