import { formatOptionalClock, formatStepDuration } from '../../format/showClock';
import { describePerformer } from '../../production/changeNames';
import type { ChangeRow, SheetRow, TaskRow } from '../parts/sheetRows';
import type { SheetEntry, SheetStep } from '../sheetEntry';
import { describeStepOwner } from '../stepText';
import { buildHtml, type Html } from './buildHtml';

const MAX_SIDE_BY_SIDE_STEP_COUNT = 15;
const HALF_WIDTH_LINE_LENGTH = 45;
const MAX_SHORT_ROW_LINE_COUNT = 30;

export const CHECKBOX = buildHtml`<span class="checkbox"></span>`;

/** Estimates how many lines `paragraphs` take at half the width of the page. */
export function estimateLineCount(paragraphs: readonly string[]): number {
  return paragraphs.reduce(
    (count, text) => count + Math.max(1, Math.ceil(text.length / HALF_WIDTH_LINE_LENGTH)),
    0,
  );
}

/** True for a change whose steps and notes may fill much of a page. */
export function isLongRow(row: SheetRow): boolean {
  if (row.kind !== 'change') return false;
  const { steps, notes } = row.change;
  return (
    estimateLineCount([...steps.map((step) => step.description), ...notes.split('\n')]) >
    MAX_SHORT_ROW_LINE_COUNT
  );
}

export function hasLongSteps({ steps }: SheetEntry): boolean {
  return (
    steps.length > MAX_SIDE_BY_SIDE_STEP_COUNT ||
    steps.some((step) => step.description.length > HALF_WIDTH_LINE_LENGTH)
  );
}

/** Renders nothing for an empty `text`. */
export function renderParagraph(className: string, text: string): Html | false {
  return text !== '' && buildHtml`<p class="${className}">${text}</p>`;
}

function renderStep(step: SheetStep, readerId: string | null): Html {
  const owner = describeStepOwner(step, readerId);
  const isOwn = readerId !== null && step.ownerId === readerId;
  return buildHtml`<tr class="${step.isWithPrevious && 'joined'} ${isOwn && 'own'}">
<td class="step-number">${step.number}.</td><td>${step.description}${owner && buildHtml` <i>(${owner})</i>`}</td>
<td class="seconds">${formatStepDuration(step.durationSec)}</td>
<td class="seconds"><b>${formatOptionalClock(step.cumulativeSec, '')}</b></td></tr>`;
}

/** The heading of a long table names its change, because the print engine repeats it after a page break. */
export function renderStepTable(entry: SheetEntry, readerId: string | null): Html | false {
  if (entry.steps.length === 0) return false;
  const changeName = hasLongSteps(entry) && ` of ${entry.change.cueLabel} (${describePerformer(entry)})`;
  return buildHtml`<table class="steps"><thead><tr><th colspan="2">Steps${changeName}</th>
<th class="seconds">Takes</th><th class="seconds">Done at</th></tr></thead>
${entry.steps.map((step) => renderStep(step, readerId))}</table>`;
}

export function renderMarks({ marks }: SheetEntry): Html[] {
  return marks.map(({ text }) => buildHtml`<b class="mark">${text}</b> `);
}

export function renderNotes({ change }: SheetEntry): Html | false {
  return change.notes !== '' && buildHtml`<p class="notes"><b>Notes:</b> ${change.notes}</p>`;
}

export function renderTransition({ nextText, moveText }: ChangeRow): Html | false {
  return (
    nextText !== '' &&
    buildHtml`<p class="transition">${nextText}${moveText && buildHtml`. <b>${moveText}</b>`}</p>`
  );
}

export function renderTask({ label, text, moveText }: TaskRow): Html {
  return buildHtml`<p class="task">${CHECKBOX}<span><b>${label}</b> ${text} <b>${moveText}</b></span></p>`;
}
