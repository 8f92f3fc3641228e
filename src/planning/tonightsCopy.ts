import { format } from 'date-fns/format';
import { uniq } from 'es-toolkit/array';
import type { Edit, EditContext } from '../edits/edit';
import { createDistinctTitle } from '../edits/productions';
import { formatList, splitParts } from '../format/text';
import { findRecordByName, listAbsentDresserNames } from '../production/records';
import type { Production } from '../production/schema';

/** `absentName` is the dresser or performer who is out, or empty. */
type CopyOptions = { edit: Edit; absentName: string; existingTitles: readonly string[] };

/** Matches the title of a copy, and captures the original title and who is out. */
const COPY_TITLE_PATTERN = /^(.+) \(\d+ [A-Z][a-z]{2}, (?:new plan|without (.+?))(?: \d+)?\)$/;

function createCopyTitle(
  production: Production,
  { absentName, existingTitles }: CopyOptions,
  now: string,
): string {
  // An absent performer is not in a copy, so only its title still names them.
  const [, originalTitle = production.title, namesText = ''] =
    COPY_TITLE_PATTERN.exec(production.title) ?? [];
  const people = [...production.dressers, ...production.performers];
  const absentNames = uniq([
    ...splitParts(namesText, /, | and /).filter((name) => !findRecordByName(people, name)),
    ...listAbsentDresserNames(production),
    absentName,
  ]).filter(Boolean);
  const reason = absentNames.length > 0 ? `without ${formatList(absentNames)}` : 'new plan';
  return createDistinctTitle(originalTitle, `${format(new Date(now), 'd MMM')}, ${reason}`, existingTitles);
}

/**
 * Returns a new production: `production` after `edit`, under a dated title that says who is out.
 * Records and changes keep their ids, so the revision log of `production` applies to the copy too.
 */
export function createTonightsCopy(
  production: Production,
  options: CopyOptions,
  context: EditContext,
): Production {
  return {
    ...options.edit(production, context),
    id: context.createId(),
    title: createCopyTitle(production, options, context.now),
    createdAt: context.now,
    updatedAt: context.now,
    lastBackupAt: null,
  };
}
