import type { NamedRecords } from '../../edits/namedRecords';
import { LIMIT_MESSAGES, MAX_CHANGE_COUNT } from '../../production/limits';
import type { ImportContent } from '../importContent';
import { readChangeSheet } from './changes/changeSheet';
import { assignCueOrders } from './changes/cueOrders';
import { listProvidedFields } from './changes/providedFields';
import type { SheetLayout } from './columns/sheetLayout';
import { listContentNames, type RecordName } from './contentNames';
import type { ImportLog } from './importLog';
import { readRecordSheet } from './records/recordSheet';
import type { SheetContext } from './sheetContext';
import type { SheetAnalysis } from './sheetRoles';
import { resolveClockRestarts } from './times/clockRestarts';
import { askCurtainTime } from './times/curtain';
import { mergeNearTwins } from './twinQuestions';

/** A sheet under the user's choices. */
export type SheetSource = SheetAnalysis & { layout: SheetLayout; log: ImportLog };

const EMPTY_CONTENT: ImportContent = {
  changes: [],
  records: {},
  providedFields: [],
  providedStepFields: [],
};

export function concatRecords(parts: readonly NamedRecords[]): NamedRecords {
  return {
    performers: parts.flatMap((part) => part.performers ?? []),
    looks: parts.flatMap((part) => part.looks ?? []),
    areas: parts.flatMap((part) => part.areas ?? []),
    stations: parts.flatMap((part) => part.stations ?? []),
    dressers: parts.flatMap((part) => part.dressers ?? []),
    walks: parts.flatMap((part) => part.walks ?? []),
  };
}

export function readRecordSheets(sheets: readonly SheetSource[], isExported: boolean): NamedRecords {
  return concatRecords(
    sheets.flatMap(({ table, role, recordLayout, log }) =>
      role === 'records' && recordLayout ? readRecordSheet(table, recordLayout, isExported, log) : [],
    ),
  );
}

/** Reads the sheets of changes and of records as one show. `existingNames` are those of the open production. */
export function readPlotContent(
  sheets: readonly SheetSource[],
  existingNames: readonly RecordName[],
  log: ImportLog,
): ImportContent {
  const plots = sheets
    .filter(({ role }) => role === 'changes')
    .map((sheet) => ({ ...sheet, columns: sheet.layout.columns }));
  const isExported = plots.some(({ columns }) => columns.format !== 'other');
  const records = readRecordSheets(sheets, isExported);
  const knownNames = [...existingNames, ...listContentNames({ ...EMPTY_CONTENT, records })];
  const knownKeys = new Set(knownNames.map(({ type, name }) => `${type}:${name}`));
  const isKnownName: SheetContext['isKnownName'] = (type, text) => knownKeys.has(`${type}:${text}`);

  let curtainSec: number | undefined;
  const getCurtainSec = (firstTimeSec: number): number =>
    (curtainSec ??= askCurtainTime(
      firstTimeSec,
      plots.map(({ table }) => table),
      log,
    ));
  const sheetChanges = plots.flatMap((plot) =>
    readChangeSheet(plot.layout, { ...plot, hasSiblingSheets: plots.length > 1, isKnownName }, getCurtainSec),
  );
  if (sheetChanges.length > MAX_CHANGE_COUNT) {
    log.reportProblem({
      message: `${LIMIT_MESSAGES.changeCount} This file has more.`,
      isBlocking: true,
    });
    return EMPTY_CONTENT;
  }
  const changes = assignCueOrders(resolveClockRestarts(sheetChanges, log), log);
  const content = {
    changes,
    records,
    ...listProvidedFields(
      plots.flatMap(({ columns }) => columns.fields),
      changes,
    ),
  };
  // The app's CSV has no list of records, but every name in it is one.
  return plots.some(({ columns }) => columns.format === 'appCsv')
    ? content
    : mergeNearTwins(content, knownNames, log);
}
