import { range } from 'es-toolkit/math';
import { formatOptionalClock } from '../../format/showClock';
import { describePerformer, describeStationName } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import { describeBuffer } from '../../schedule/timingText';
import { describeCrew, describeSides, describeTimeUsed } from '../entryText';
import type { ChangeRow, CheckInRow } from '../parts/sheetRows';
import { describeRevisionMark, type RevisionMark } from '../revisions/revisionMarks';
import type { Sheet, SheetLine, SheetPart } from '../sheet';
import { getSheetEntry, type SheetEntry } from '../sheetEntry';
import { summarizeSteps } from '../stepText';
import { buildHtml, type Html } from './buildHtml';
import {
  CHECKBOX,
  estimateLineCount,
  renderMarks,
  renderNotes,
  renderParagraph,
  renderStepTable,
  renderTask,
  renderTransition,
} from './commonHtml';

const SHOWS_PER_WEEK = 8;
const SHOW_NUMBERS = range(1, SHOWS_PER_WEEK + 1);
const WEEK_BOXES = SHOW_NUMBERS.map(() => buildHtml`<span class="show">${CHECKBOX}</span>`);

const MAX_SUMMARIZED_LINE_COUNT = 15;

/** Steps that would not read as a paragraph in their column are always set out in full. */
function hasStepTable(sheet: Sheet, { readerId }: SheetPart, { steps }: SheetEntry): boolean {
  const lineCount = estimateLineCount(steps.map((step) => step.description));
  return sheet.hasFullSteps || (readerId !== null && lineCount > MAX_SUMMARIZED_LINE_COUNT);
}

/** A station's sheet has its dressers where the others have the station. */
function renderWhereCell(sheet: Sheet, { readerId }: SheetPart, entry: SheetEntry): Html {
  if (sheet.type === 'stations') return buildHtml`<b>${describeCrew(entry, null)}</b>`;
  const crew = readerId === null ? '' : describeCrew(entry, readerId);
  return buildHtml`<b class="key">${describeStationName(entry)}</b>${renderParagraph('crew', crew)}`;
}

function renderWork(sheet: Sheet, part: SheetPart, entry: SheetEntry): Html[] | string {
  const { readerId } = part;
  if (sheet.type === 'stations')
    return entry.pieces.map((piece) => buildHtml`<span class="piece">${CHECKBOX}${piece}</span> `);
  if (readerId === null) return describeCrew(entry, null);
  if (hasStepTable(sheet, part, entry)) return '';
  return summarizeSteps(entry.steps, readerId).map(({ text, isOwn }) =>
    isOwn ? buildHtml`<b>${text}</b>` : buildHtml`${text}`,
  );
}

function renderChangeCells(sheet: Sheet, part: SheetPart, row: ChangeRow, mark: RevisionMark | null): Html {
  const entry = getSheetEntry(sheet.production, row.change);
  const { change, timing } = entry;
  return buildHtml`<div class="body"><div class="cells">
<div class="cue"><b class="key">${change.cueLabel}</b><p>${formatOptionalClock(change.windowStartSec)}</p></div>
<div class="who"><b class="key">${describePerformer(entry)}</b><p>${describeLooks(entry)}</p></div>
<div class="where">${renderWhereCell(sheet, part, entry)}${renderParagraph('sides', describeSides(entry))}</div>
<div class="work">${renderMarks(entry)}${renderWork(sheet, part, entry)}</div>
<div class="time"><p>${describeTimeUsed(entry)}</p><p class="${timing.band}">${describeBuffer(timing)}</p></div>
</div><div class="below">${renderNotes(entry)}${renderParagraph('turn', entry.turnText)}
${hasStepTable(sheet, part, entry) && renderStepTable(entry, part.readerId)}
${mark?.status === 'Changed' && renderParagraph('aspects', describeRevisionMark(mark))}
${renderTransition(row)}</div></div>`;
}

function renderCheckInCells({ name, pieces }: CheckInRow): Html {
  const pieceLines = pieces.map(
    (piece) => buildHtml`<div class="cells piece-line"><span class="work">${piece}</span>${WEEK_BOXES}</div>`,
  );
  return buildHtml`<b class="look">${name}</b><div class="body">${pieceLines}</div>`;
}

/** One row of the plot, a track, a station sheet or the presets. */
export function renderRow(sheet: Sheet, part: SheetPart, { row, number, mark }: SheetLine): Html {
  return buildHtml`<div class="row ${row.kind}-row ${mark && 'revised'}">
<div class="number">${number}${mark && buildHtml`<b>${mark.status}</b>`}</div>
${row.kind === 'change' && renderChangeCells(sheet, part, row, mark)}
${row.kind === 'task' && renderTask(row)}
${row.kind === 'checkIn' && renderCheckInCells(row)}</div>`;
}

function getWorkTitle({ type }: Sheet, { readerId }: SheetPart): string {
  if (type === 'stations') return 'Have ready';
  if (readerId === null) return 'Dressers';
  return type === 'tracks' ? 'You do (others’ steps in brackets)' : 'Steps (your own in bold)';
}

export function renderColumnTitles(sheet: Sheet, part: SheetPart): Html | false {
  if (part.lines[0]?.row.kind === 'checkIn') {
    const showTitles = SHOW_NUMBERS.map((number) => buildHtml`<span class="show">${number}</span>`);
    return buildHtml`<div class="row titles"><div class="number">No.</div><div class="look">Look</div>
<div class="body cells"><span class="work">Piece</span>Show${showTitles}</div></div>`;
  }
  if (!part.lines.some(({ row }) => row.kind === 'change')) return false;
  return buildHtml`<div class="row titles"><div class="number">No.</div><div class="body cells">
<div class="cue">Cue, exit</div><div class="who">Who</div>
<div class="where">${sheet.type === 'stations' ? 'Dressers' : 'Where'}</div>
<div class="work">${getWorkTitle(sheet, part)}</div><div class="time">Time</div></div></div>`;
}
