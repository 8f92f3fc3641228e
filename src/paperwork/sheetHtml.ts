import { formatOptionalClock, formatStepDuration } from '../format/showClock';
import { joinParts } from '../format/text';
import { describeLooks } from '../production/looks';
import { describeTeam } from '../schedule/staffing';
import { describeBuffer, describeTotals } from '../schedule/timingText';
import { buildHtml, type Html } from './html';
import type { PageSetup } from './paper';
import type { Sheet, SheetItem, SheetSection } from './sheet';
import { describeStation, type NumberedStep, type SheetEntry } from './sheetEntry';
import { SAFETY_REMINDER } from './sheetScope';
import { buildStylesheet } from './sheetStyles';
import type { Transition } from './transition';

const MAX_SIDE_BY_SIDE_STEP_COUNT = 15;
const HALF_WIDTH_LINE_LENGTH = 45;
const MAX_HALF_WIDTH_CARD_LINE_COUNT = 24;

function renderStep(step: NumberedStep): Html {
  return buildHtml`<tr><td class="number">${step.number}.</td><td>${step.description}</td>
<td class="time">${formatStepDuration(step.durationSec)}</td>
<td class="time"><b>${formatOptionalClock(step.cumulativeSec, '')}</b></td></tr>`;
}

function hasLongSteps({ steps }: SheetEntry): boolean {
  return (
    steps.length > MAX_SIDE_BY_SIDE_STEP_COUNT ||
    steps.some((step) => step.description.length > HALF_WIDTH_LINE_LENGTH)
  );
}

/** The heading of a long table names its cue, because the print engine repeats it after a page break. */
function renderStepTable(entry: SheetEntry): Html {
  return buildHtml`<table><thead><tr><th colspan="2">Steps${hasLongSteps(entry) && ` of ${entry.change.cueLabel}`}</th>
<th class="time">Takes</th><th class="time">Done at</th></tr></thead>${entry.steps.map(renderStep)}</table>`;
}

function renderPresets(presets: readonly string[]): Html {
  const items = presets.map((line) => buildHtml`<li><span class="checkbox"></span>${line}</li>`);
  return buildHtml`<ul class="presets"><li class="label">Preset</li>${items}</ul>`;
}

function renderTransition({ gapText, moveText }: Transition): Html {
  return buildHtml`<p class="transition">${gapText} ${moveText && buildHtml`<b class="move">${moveText}</b>`}</p>`;
}

/** `stamp` is repeated in every block because WebKit has no running page headers. */
function renderItem({ entry, transition }: SheetItem, stamp: Html, isStationSheet: boolean): Html {
  const { change, timing } = entry;
  return buildHtml`<article>
<div class="title"><h2>${change.cueLabel} <span>${formatOptionalClock(change.windowStartSec)}</span></h2>
<p>${describeTotals(timing)} · <b class="${timing.band}">Buffer ${describeBuffer(timing)}</b></p></div>
<div class="${!hasLongSteps(entry) && 'columns'}"><div>
<p class="performer"><b>${entry.performer || 'No performer'}</b></p>
<p>${describeLooks(entry)}</p>
<p><span class="label">Station</span> ${(isStationSheet && entry.station) || describeStation(entry)}</p>
<p><span class="label">Dressers</span> ${describeTeam(entry.dressers)}</p>
${isStationSheet && entry.presets.length > 0 && renderPresets(entry.presets)}
</div><div>${renderStepTable(entry)}</div></div>
${change.notes && buildHtml`<p class="notes"><span class="label">Notes</span> ${change.notes}</p>`}
${entry.alerts.map((alert) => buildHtml`<p class="alert">${alert}</p>`)}
${transition && renderTransition(transition)}
${stamp}
</article>`;
}

function isWideCard({ steps, alerts, change }: SheetEntry): boolean {
  const paragraphs = [...steps.map((step) => step.description), ...alerts, ...change.notes.split('\n')];
  const lineCount = paragraphs.reduce(
    (count, text) => count + Math.ceil(text.length / HALF_WIDTH_LINE_LENGTH),
    0,
  );
  return lineCount > MAX_HALF_WIDTH_CARD_LINE_COUNT;
}

/** Lays out cards two to a row. A card with too much text for half the width gets a row of its own. */
function renderCardRows(items: readonly SheetItem[], blocks: readonly Html[]): Html[] {
  const rows: { isWide: boolean; cards: Html[] }[] = [];
  items.forEach(({ entry }, index) => {
    const isWide = isWideCard(entry);
    const lastRow = rows.at(-1);
    if (!isWide && lastRow?.cards.length === 1 && !lastRow.isWide) lastRow.cards.push(blocks[index]);
    else rows.push({ isWide, cards: [blocks[index]] });
  });
  return rows.map(({ isWide, cards }) => buildHtml`<div class="card-row ${isWide && 'wide'}">${cards}</div>`);
}

function renderSection(sheet: Sheet, section: SheetSection): Html {
  const stamp = buildHtml`<p class="stamp">${joinParts([section.heading, sheet.productionTitle, sheet.printedText])}</p>`;
  const items = section.changes.map((_, index) => sheet.getItem(section, index));
  const blocks = items.map((item) => renderItem(item, stamp, sheet.type === 'stations'));
  return buildHtml`<section><header>
<h1>${section.heading || sheet.productionTitle}</h1>
<p class="subheading">${section.subheading}</p>
<p class="details">${joinParts([section.heading && sheet.productionTitle, sheet.description])}</p>
<p class="details">${sheet.countsText} · ${sheet.printedText}</p>
<p class="reminder">${SAFETY_REMINDER}</p>
</header>${sheet.type === 'cards' ? renderCardRows(items, blocks) : blocks}</section>`;
}

export function renderSheetHtml(sheet: Sheet, pageSetup: PageSetup): string {
  return buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${sheet.productionTitle} · ${sheet.description}</title>
<style>${{ markup: buildStylesheet(pageSetup) }}</style></head>
<body class="${sheet.type}">${sheet.sections.map((section) => renderSection(sheet, section))}</body></html>`
    .markup;
}
