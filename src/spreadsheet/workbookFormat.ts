import type { ColumnField } from './import/columns/columnFields';

/** The Changes sheet of an exported workbook. `width` is in characters. */
export const CHANGE_COLUMNS: readonly { field: ColumnField; heading: string; width: number }[] = [
  { field: 'cueLabel', heading: 'Cue', width: 14 },
  { field: 'performer', heading: 'Actor', width: 16 },
  { field: 'fromLook', heading: 'From', width: 20 },
  { field: 'toLook', heading: 'To', width: 20 },
  { field: 'start', heading: 'Exit', width: 9 },
  { field: 'exitArea', heading: 'Exit side', width: 12 },
  { field: 'end', heading: 'Entrance', width: 11 },
  { field: 'entranceArea', heading: 'Entrance side', width: 16 },
  { field: 'length', heading: 'Length', width: 9 },
  { field: 'station', heading: 'Where', width: 16 },
  { field: 'dressers', heading: 'Dressers', width: 18 },
  { field: 'step', heading: 'Step', width: 30 },
  { field: 'stepDuration', heading: 'Seconds', width: 10 },
  { field: 'stepOwner', heading: 'By', width: 10 },
  { field: 'isWithPrevious', heading: 'With previous', width: 16 },
  { field: 'notes', heading: 'Notes', width: 40 },
  { field: 'wait', heading: 'Turn (wait)', width: 14 },
  { field: 'teamSize', heading: 'Team size', width: 12 },
  { field: 'isBackToBack', heading: 'Back to back', width: 15 },
  { field: 'isUnrehearsed', heading: 'Not rehearsed', width: 16 },
  { field: 'cueOrder', heading: 'Cue order', width: 12 },
];

/** The heading row above changes that have no section, where they follow changes that have one. */
export const NO_SECTION_HEADING = '(No section)';

/** Marks text that import must take as written, such as a step called "Wig (8s)". */
export function quoteLiteral(text: string): string {
  return `‹${text}›`;
}

/** Returns null unless `text` is a result of `quoteLiteral`. */
export function unquoteLiteral(text: string): string | null {
  return text.startsWith('‹') && text.endsWith('›') ? text.slice(1, -1) : null;
}
