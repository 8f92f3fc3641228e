import { mapValues } from 'es-toolkit/object';
import { formatClock, formatClockWithHours, parseClock } from '../../../format/showClock';
import type { ColumnField } from '../columns/columnFields';
import { isExportedRow } from '../columns/columns';
import type { RowGroup } from '../rows/rowGroups';
import type { SheetContext } from '../sheetContext';
import { splitClockRange } from '../times/clockCell';
import { chooseClockParser, type ClockColumn } from '../times/clockReading';
import {
  chooseDurationParser,
  createExactTime,
  PLAUSIBLE_WINDOW,
  type PlausibleRange,
  type TimeParser,
} from '../times/durationReading';

const PLAUSIBLE_TOTAL: PlausibleRange = { minSec: 4, maxSec: 600 };
const PLAUSIBLE_STEP: PlausibleRange = { minSec: 1, maxSec: 240 };

export type TimeParsers = Record<'clock' | 'length' | 'timeNeeded' | 'stepDuration' | 'wait', TimeParser>;

/** Returns the seconds of `text` if it is exactly as the app writes a time. */
function parseExportedTime(text: string, { columns }: SheetContext): number | null {
  const seconds = parseClock(text);
  const format = columns.format === 'appCsv' ? formatClockWithHours : formatClock;
  return seconds !== null && format(seconds) === text ? seconds : null;
}

/** Decides how each column of times is read, and returns a function that gives the parsers for one change. */
export function chooseTimeParsers(
  groups: readonly RowGroup[],
  context: SheetContext,
  getCurtainSec: ClockColumn['getCurtainSec'],
): (group: RowGroup) => TimeParsers {
  const { columns, log } = context;
  const isExported = (group: RowGroup): boolean => isExportedRow(group.rows[0], columns);
  const listTypedTexts = (group: RowGroup, field: ColumnField): string[] =>
    (field === 'stepDuration' ? group.rows : group.rows.slice(0, 1))
      .map((row) => columns.getText(row, field))
      .filter(
        (text) =>
          text !== '' &&
          !(
            isExported(group) &&
            (parseExportedTime(text, context) !== null || (field === 'stepDuration' && /^\d+$/.test(text)))
          ),
      );
  const chooseParser = (
    field: ColumnField,
    range: PlausibleRange,
  ): ReturnType<typeof chooseDurationParser> => {
    const texts = groups.flatMap((group) => listTypedTexts(group, field));
    return chooseDurationParser({ id: field, heading: columns.getHeading(field), texts }, range, log);
  };

  const length = chooseParser('length', PLAUSIBLE_WINDOW);
  const textPairs = groups.map((group): [string, string] => {
    const [exit, entrance] = splitClockRange(listTypedTexts(group, 'start')[0] ?? '');
    return [exit, listTypedTexts(group, 'end')[0] ?? entrance];
  });
  const heading = columns.getHeading(columns.hasField('start') ? 'start' : 'end');
  const parsers: TimeParsers = {
    clock: chooseClockParser({ heading, textPairs, isSheetShifted: length.isShifted, getCurtainSec }, log),
    length: length.parse,
    timeNeeded: chooseParser('timeNeeded', PLAUSIBLE_TOTAL).parse,
    stepDuration: chooseParser('stepDuration', PLAUSIBLE_STEP).parse,
    wait: chooseParser('wait', { ...PLAUSIBLE_WINDOW, minSec: 1 }).parse,
  };
  const exportedParsers = mapValues(parsers, (parse): TimeParser => (text) => {
    const seconds = parseExportedTime(text, context);
    return seconds === null ? parse(text) : createExactTime(seconds, text);
  });
  return (group) => (isExported(group) ? exportedParsers : parsers);
}
