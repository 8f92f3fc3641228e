import { previewEdit } from '../../edits/edit';
import type { Production, QuickChange } from '../../production/schema';
import { catchValidationError } from '../../production/validationError';
import { EMPTY_PRODUCTION } from '../emptyProduction';
import { applyImportContent } from '../importContent';
import { planUpdate, type UpdatePlan } from '../update/updatePlan';
import { listNewNames, type RecordName } from './contentNames';
import type { ImportChoices } from './importChoices';
import { buildProposal, type ImportProposal } from './proposal';
import type { Table } from './table';

/** A proposal, with what accepting it would do. */
export type ImportPreview = ImportProposal & {
  /** The production with the changes appended. It must not be stored. */
  result: Production;
  addedChanges: QuickChange[];
  newNames: RecordName[];
  /** Set if the target already has some of the changes. */
  updatePlan: UpdatePlan | null;
};

/** `target` is null for a new production. */
export function buildImportPreview(
  tables: readonly Table[],
  choices: ImportChoices,
  target: Production | null,
): ImportPreview {
  const proposal = buildProposal(tables, choices, target);
  const { content } = proposal;
  const base = target ?? EMPTY_PRODUCTION;
  const appended = previewEdit(base, (production, context) =>
    applyImportContent(production, content, context),
  );
  const result = appended.ok ? appended.value : base;
  const plan =
    target && proposal.blocker === null ? catchValidationError(() => planUpdate(target, content)) : null;
  return {
    ...proposal,
    blocker: proposal.blocker ?? (appended.ok ? null : appended.message),
    result,
    addedChanges: result.changes.slice(base.changes.length),
    newNames: listNewNames(content, target),
    updatePlan: plan?.ok && plan.value.matchCount > 0 ? plan.value : null,
  };
}

/** Counts what the user has not seen if they skip the summary. Zero means that every row was read as written. */
export function countFindings({ questions, problems, skippedRows }: ImportProposal): number {
  return questions.length + problems.length + skippedRows.length;
}
