import Papa from 'papaparse';
import { formatClockWithHours } from '../../format/showClock';
import { numberSteps } from '../../paperwork/sheetEntry';
import { resolveNames } from '../../production/changeNames';
import type { Production, QuickChange } from '../../production/schema';
import { getTiming } from '../../schedule/schedule';
import { CSV_COLUMNS, escapeFormula } from '../csvFormat';

/** Spreadsheets read m:ss as h:mm, so the hours are always written. */
function formatWindowCell(seconds: number | null): string {
  return seconds === null ? '' : formatClockWithHours(seconds);
}

function buildRows(production: Production, change: QuickChange): (string | number)[][] {
  const { performer, fromLook, toLook, station, dressers } = resolveNames(production, change);
  const timing = getTiming(production, change);
  const changeCells = [
    change.cueOrder,
    escapeFormula(change.cueLabel),
    formatWindowCell(change.windowStartSec),
    formatWindowCell(change.windowLengthSec),
    ...[performer, fromLook, toLook, station, dressers.join('; ')].map(escapeFormula),
  ];
  const bufferCell = timing.isFullyTimed ? (timing.bufferSec ?? '') : '';
  return numberSteps(change.steps, timing).map((step) => [
    ...changeCells,
    step.number,
    escapeFormula(step.description),
    step.durationSec ?? '',
    step.cumulativeSec ?? '',
    bufferCell,
  ]);
}

/** Renders one row per step, with a byte-order mark, every field quoted and CRLF line ends. */
export function renderCsv(production: Production, changes: readonly QuickChange[]): string {
  const rows = changes.flatMap((change) => buildRows(production, change));
  return `\uFEFF${Papa.unparse([CSV_COLUMNS, ...rows], { quotes: true, newline: '\r\n' })}\r\n`;
}
