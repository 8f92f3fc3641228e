import { joinParts } from '../format/text';
import { getChangeName } from '../production/changeNames';
import { pairCards, renderBlock } from './html/blockHtml';
import { buildHtml, type Html } from './html/buildHtml';
import { isLongRow, renderParagraph } from './html/commonHtml';
import { renderColumnTitles, renderRow } from './html/rowHtml';
import { buildStylesheet } from './html/sheetStyles';
import type { PageSetup } from './paper';
import { summarizeRevision } from './revisions/revisionSummary';
import { hasRevisionMarks, SHEET_TITLES, type Sheet, type SheetLine, type SheetPart } from './sheet';
import { describeOmittedDrafts, SAFETY_REMINDER } from './sheetScope';
import { describePart, describeStationLocations, formatEndMark } from './sheetText';
import { BLOCK_SHEET_TYPES } from './sheetTypes';

function renderHeader(sheet: Sheet, part: SheetPart): Html {
  const { production, scope, type } = sheet;
  const draftNames = type === 'run' ? scope.drafts.map((change) => getChangeName(production, change)) : [];
  const hasStationKey = type === 'plot' || type === 'tracks' || type === 'performers';
  return buildHtml`<header>
<div class="masthead"><h1>${part.heading || production.title}</h1><p>${describePart(sheet, part)}</p></div>
<p><b>${joinParts([part.subheading, summarizeRevision(sheet, part)])}</b></p>
${part.removedNames.length > 0 && buildHtml`<p class="omitted"><b>Removed:</b> ${part.removedNames.join('; ')}</p>`}
${draftNames.length > 0 && buildHtml`<p class="omitted"><b>${describeOmittedDrafts(scope)}:</b> ${draftNames.join(', ')}</p>`}
${hasStationKey && renderParagraph('locations', describeStationLocations(sheet, part))}
<p class="reminder">${SAFETY_REMINDER}</p></header>`;
}

/** Renders lines that sit side by side. A heading or end mark is in their block, so it is never alone on a page. */
function renderBand(sheet: Sheet, part: SheetPart, lines: readonly SheetLine[]): Html {
  const [{ heading, row }] = lines;
  const renderLine = BLOCK_SHEET_TYPES.includes(sheet.type) ? renderBlock : renderRow;
  // A long change may not fit under the header. Kept whole, it would leave the header alone on its page.
  return buildHtml`<div class="${isLongRow(row) ? 'long' : 'unbroken'}">
${heading && buildHtml`<h2>${heading} <small>${part.heading}</small></h2>`}
<div class="band">${lines.map((line) => renderLine(sheet, part, line))}</div>
${lines.at(-1) === part.lines.at(-1) && renderParagraph('end-mark', formatEndMark(part))}</div>`;
}

/** Rows are plain blocks, which WebKit keeps whole. The table around them makes Chromium repeat their titles. */
function renderPart(sheet: Sheet, part: SheetPart): Html {
  const lineGroups = sheet.type === 'cards' ? pairCards(part.lines) : part.lines.map((line) => [line]);
  const bands = lineGroups.map((lines) => renderBand(sheet, part, lines));
  if (BLOCK_SHEET_TYPES.includes(sheet.type))
    return buildHtml`<section>${renderHeader(sheet, part)}${bands}</section>`;
  const runningTitle = joinParts([part.heading || sheet.production.title, `Revision ${sheet.revision}`]);
  return buildHtml`<section>${renderHeader(sheet, part)}<table class="frame ${hasRevisionMarks(part) && 'has-marks'}">
<thead><tr><th><p class="running-title">${runningTitle}</p>${renderColumnTitles(sheet, part)}</th></tr></thead>
<tbody>${bands.map((band) => buildHtml`<tr><td>${band}</td></tr>`)}</tbody></table></section>`;
}

export function renderSheetHtml(sheet: Sheet, pageSetup: PageSetup): string {
  return buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${sheet.production.title} · ${SHEET_TITLES[sheet.type]}</title>
<style>${{ markup: buildStylesheet(pageSetup) }}</style></head>
<body class="${sheet.type}">${sheet.parts.map((part) => renderPart(sheet, part))}</body></html>`.markup;
}
