import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { describePerformer } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import { describeTeam } from '../../schedule/staffing';
import { describeBuffer, describeTotals } from '../../schedule/timingText';
import { describeSides, describeStation } from '../entryText';
import type { ChangeRow } from '../parts/sheetRows';
import { describeRevisionMark } from '../revisions/revisionMarks';
import type { Sheet, SheetLine, SheetPart } from '../sheet';
import { getSheetEntry } from '../sheetEntry';
import { formatStamp } from '../sheetText';
import { buildHtml, type Html } from './buildHtml';
import {
  hasLongSteps,
  isLongRow,
  renderMarks,
  renderNotes,
  renderParagraph,
  renderStepTable,
  renderTask,
  renderTransition,
} from './commonHtml';

function renderChange(sheet: Sheet, part: SheetPart, row: ChangeRow): Html {
  const entry = getSheetEntry(sheet.production, row.change);
  const { change, timing } = entry;
  const alerts = sheet.type === 'run' ? [...entry.conflicts, ...entry.missingTimes] : [];
  return buildHtml`<div class="title">
<h3>${change.cueLabel} <span>${formatOptionalClock(change.windowStartSec)}</span></h3>
<p>${describeTotals(timing)} · <b class="${timing.band}">Buffer ${describeBuffer(timing)}</b></p></div>
<div class="${!hasLongSteps(entry) && 'columns'}"><div>
<p><b class="key">${describePerformer(entry)}</b> ${renderMarks(entry)}</p>
<p>${joinParts([describeLooks(entry), describeSides(entry)])}</p>
<p><span class="label">Station</span> ${describeStation(entry)}</p>
<p><span class="label">Dressers</span> ${describeTeam(entry.dressers, change.isSelfChange)}</p>
${renderParagraph('turn', entry.turnText)}${renderNotes(entry)}
</div><div>${renderStepTable(entry, part.readerId)}</div></div>
${alerts.map((alert) => buildHtml`<p class="alert">${alert}</p>`)}
${renderTransition(row)}`;
}

/** One block of the Run Sheet, or one card. Each is stamped, because WebKit has no running page headers. */
export function renderBlock(sheet: Sheet, part: SheetPart, { row, number, mark }: SheetLine): Html {
  return buildHtml`<article class="${mark && 'revised'}">
<p class="stamp"><b>No. ${number}${mark && ` · ${describeRevisionMark(mark)}`}</b>
<span>${formatStamp(sheet, part)}</span></p>
${row.kind === 'change' && renderChange(sheet, part, row)}${row.kind === 'task' && renderTask(row)}
</article>`;
}

/** Lays out cards two abreast. A heading starts a new pair, and a long card takes the whole width. */
export function pairCards(lines: readonly SheetLine[]): SheetLine[][] {
  const pairs: SheetLine[][] = [];
  for (const line of lines) {
    const pair = pairs.at(-1);
    const fitsPair =
      pair?.length === 1 && line.heading === '' && !isLongRow(pair[0].row) && !isLongRow(line.row);
    if (fitsPair) pair.push(line);
    else pairs.push([line]);
  }
  return pairs;
}
