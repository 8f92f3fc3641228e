import type { EditContext } from '../edits/edit';
import { appendNamedChanges, type NamedChange, type NamedStep } from '../edits/namedChanges';
import { applyNamedRecords, type NamedRecords } from '../edits/namedRecords';
import type { ChangeField } from '../production/changeFields';
import type { Production } from '../production/schema';

export type StepField = keyof NamedStep;

/** What a spreadsheet says about a production, with names in place of ids. */
export type ImportContent = {
  /** In cue order. */
  changes: NamedChange[];
  records: NamedRecords;
  /** The fields that the source has a column for. An update keeps the others. */
  providedFields: ChangeField[];
  /** The same for the fields of a step. Empty unless `providedFields` has `steps`. */
  providedStepFields: StepField[];
};

/** Applies the records of `content` and appends its changes as drafts. */
export function applyImportContent(
  production: Production,
  content: ImportContent,
  context: EditContext,
): Production {
  return appendNamedChanges(
    applyNamedRecords(production, content.records, context),
    content.changes,
    context,
  );
}
