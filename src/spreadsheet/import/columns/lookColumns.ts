import type { Row } from './columns';
import { windowed } from 'es-toolkit/array';
import { isMajority } from '../../majority';
import { findGuess, type ColumnGuess } from './columnGuess';

// Alone, these words say little. In two adjacent headings they are the looks.
const FROM_PATTERN =
  /\b(from|out|off|old|current|previous|prior|before|start|initial|original|existing|present|now|was|exiting|leaving|arrive|lose|doff|shed|undress|strike)\b/;
const TO_PATTERN =
  /\b(to|into|on|new|next|after|following|end|final|then|now|entering|returning|leave|gain|don|adding|dress|preset)\b/;

function canHoldLooks({ field, cellType }: ColumnGuess): boolean {
  return ['unmapped', 'fromLook', 'toLook', 'looks'].includes(field) && cellType === 'text';
}

/** True if most of a performer's rows start with the text that their row before ended with. */
function hasLookChain(
  from: ColumnGuess,
  to: ColumnGuess,
  performerIndex: number,
  rows: readonly Row[],
): boolean {
  const lastLooks = new Map<string, string>();
  const links = rows.flatMap(({ cells }) => {
    const lastLook = lastLooks.get(cells[performerIndex]);
    lastLooks.set(cells[performerIndex], cells[to.index]);
    return lastLook ? lastLook === cells[from.index] && lastLook !== cells[to.index] : [];
  });
  return isMajority(links, Boolean);
}

function findAdjacentLooks(columns: readonly ColumnGuess[], rows: readonly Row[]): ColumnGuess[] | undefined {
  const performer = findGuess(columns, 'performer');
  return windowed(columns, 2)
    .filter((pair) => pair.every(canHoldLooks))
    .find(
      ([from, to]) =>
        ((from.field === 'fromLook' || FROM_PATTERN.test(from.key)) &&
          (to.field === 'toLook' || TO_PATTERN.test(to.key))) ||
        (performer !== undefined && hasLookChain(from, to, performer.index, rows)),
    );
}

/** Beside only one of "From" and "To", a column such as "Costume" or "Next" is the other. */
function findCounterpart(columns: readonly ColumnGuess[], pattern: RegExp): ColumnGuess | undefined {
  return (
    findGuess(columns, 'looks') ??
    columns.find(({ key, field }) => ['unmapped', 'cueLabel'].includes(field) && pattern.test(key))
  );
}

/** Returns the columns of the from-look and the to-look. */
function findLookColumns(columns: readonly ColumnGuess[], rows: readonly Row[]): (ColumnGuess | undefined)[] {
  const from = findGuess(columns, 'fromLook');
  const to = findGuess(columns, 'toLook');
  const headedColumns = [
    from ?? (to && findCounterpart(columns, /^(character|role|now|in|strike)$|look|costume/)),
    to ?? (from && findCounterpart(columns, /^(next|after|then|now)$|look|costume/)),
  ];
  if (headedColumns.every(Boolean) || findGuess(columns, 'looks')) return headedColumns;
  return findAdjacentLooks(columns, rows) ?? headedColumns;
}

/** Finds the pair of looks where the headings name only one of them, or neither. */
export function resolveLookColumns(columns: ColumnGuess[], rows: readonly Row[]): void {
  const [from, to] = findLookColumns(columns, rows);
  if (!from || !to) return;
  for (const column of columns) {
    if (['fromLook', 'toLook', 'looks'].includes(column.field)) column.field = 'unmapped';
  }
  from.field = 'fromLook';
  to.field = 'toLook';
}
