import type { EditContext } from '../../edits/edit';
import { appendNamedChanges } from '../../edits/namedChanges';
import { applyNamedRecords } from '../../edits/namedRecords';
import { normalizeName } from '../../format/text';
import { getRecordName } from '../../production/records';
import type { ChangeFields, Production } from '../../production/schema';
import { ValidationError } from '../../production/validationError';
import { describeProblem, type ImportProblem } from './cellReader';
import type { ImportProposal } from './proposal';

/** Appends the proposed changes as drafts. Throws ValidationError if `proposal` has a blocking problem. */
export function applyImport(
  production: Production,
  proposal: ImportProposal,
  context: EditContext,
): Production {
  const blockingProblem = proposal.problems.find((problem) => problem.isBlocking);
  if (blockingProblem) throw new ValidationError(describeProblem(blockingProblem));
  return appendNamedChanges(
    applyNamedRecords(production, proposal.records ?? {}, context),
    proposal.changes,
    context,
  );
}

function listDuplicateKeys(
  performer: string,
  { cueLabel, windowStartSec }: Pick<ChangeFields, 'cueLabel' | 'windowStartSec'>,
): string[] {
  const performerKey = normalizeName(performer);
  const keys = [`${performerKey}\ncue ${normalizeName(cueLabel)}`];
  if (performer !== '' && windowStartSec !== null) keys.push(`${performerKey}\nstart ${windowStartSec}`);
  return keys;
}

/** Flags each proposed change that has the performer, and the cue label or start, of an existing change. */
export function findLikelyDuplicates(production: Production, proposal: ImportProposal): ImportProblem[] {
  const labelsByKey = new Map<string, string>();
  for (const change of production.changes) {
    for (const key of listDuplicateKeys(getRecordName(production, 'performer', change.performerId), change))
      labelsByKey.set(key, change.cueLabel);
  }
  return proposal.changes.flatMap((change) => {
    const label = listDuplicateKeys(change.performer, change)
      .map((key) => labelsByKey.get(key))
      .find(Boolean);
    if (label === undefined) return [];
    return [
      {
        rowNumber: change.rowNumber,
        heading: '',
        message: `Likely a repeat of ${label}, which is already in this production.`,
        isBlocking: false,
      },
    ];
  });
}

/** Removes the changes that start on the rows of `problems`. */
export function omitRows(proposal: ImportProposal, problems: readonly ImportProblem[]): ImportProposal {
  const rowNumbers = new Set(problems.map((problem) => problem.rowNumber));
  return { ...proposal, changes: proposal.changes.filter((change) => !rowNumbers.has(change.rowNumber)) };
}
