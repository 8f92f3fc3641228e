import { PAGE_MARGIN_PT, type PageSetup } from '../paper';

const FONT_FAMILY = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

// Black on white with borders and no fills, so that a photocopy or blue light loses nothing.
const COMMON_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10pt/1.25 ${FONT_FAMILY}; color: #000; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; }
th { text-align: left; }
section + section { break-before: page; page-break-before: always; }
.unbroken, .steps tr { break-inside: avoid; page-break-inside: avoid; }

header { font-size: 9.5pt; padding-bottom: 3pt; }
.masthead { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 8pt; }
h1 { font-size: 22pt; line-height: 1.15; }
h2 { display: flex; justify-content: space-between; align-items: baseline; gap: 8pt; font-size: 1.15em;
  padding: 6pt 0 2pt; border-bottom: 1.5pt solid #000; break-after: avoid; }
h2 small { flex: none; max-width: 40%; font-size: 7pt; font-weight: 400; text-align: right; }
.omitted { border: 1pt solid #000; padding: 2pt 4pt; margin: 3pt 0; }
.end-mark { font-size: 9.5pt; font-weight: 700; text-align: center; margin-top: 3pt; }
.reminder { font-size: 7.5pt; font-style: italic; margin-top: 2pt; }

.key { font-size: 1.25em; line-height: 1.15; }
.mark { display: inline-block; font-size: 0.8em; text-transform: uppercase; border: 1pt solid #000; padding: 0 2pt; }
.tight, .overrun, .turn, .own { font-weight: 700; }
.overrun { display: inline-block; border: 1.5pt solid #000; padding: 0 2pt; }
.notes { white-space: pre-wrap; margin-top: 2pt; }
.transition { font-size: 0.9em; margin-top: 2pt; }
.task { display: flex; }
.checkbox { display: inline-block; flex: none; width: 0.85em; height: 0.85em; margin: 0.2em 0.4em 0 0;
  border: 1pt solid #000; }

.steps { margin-top: 2pt; }
.steps th { font-size: 7pt; }
.steps td { border-top: 0.5pt solid #888; padding: 1pt 0; vertical-align: top; }
.steps .joined td { border-top: 0; }
.step-number { width: 1.7em; white-space: nowrap; }
.steps .seconds { width: 34pt; padding-left: 0.9em; text-align: right; white-space: nowrap; }
`;

const ROW_CSS = `
.frame { table-layout: fixed; }
.running-title { font-size: 9pt; text-align: right; }
.row { display: flex; border-bottom: 0.5pt solid #000; padding: 3pt 0; }
.row.titles { font-size: 8pt; padding: 0 0 2pt; }
.number { flex: none; width: 30pt; padding-left: 2pt; border-left: 3pt solid transparent; white-space: nowrap; }
.number b { display: block; font-size: 6.5pt; text-transform: uppercase; }
.revised .number { border-color: #000; }
.has-marks .number { width: 42pt; }
.body, .work { flex: 1; min-width: 0; }
.cells { display: flex; gap: 6pt; }
.cue { flex: none; width: min-content; min-width: 52pt; max-width: 9em; overflow-wrap: break-word; }
.who { width: 106pt; }
.where { width: 86pt; }
.time { width: 64pt; font-size: 0.95em; }
.below { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 10pt; margin-left: 58pt; }
.below .notes { width: 100%; }
.below .transition { margin-left: auto; }
.sides, .aspects { font-size: 0.85em; }
.aspects { font-style: italic; }
.piece { display: inline-block; margin-right: 4pt; }
.look { width: 160pt; padding-right: 6pt; }
.show { width: 16pt; text-align: center; }
.show .checkbox { margin-right: 0; }
.piece-line + .piece-line { border-top: 0.5pt dotted #888; }

.plot { font-size: 9pt; }
.plot .row { padding: 2pt 0; }
.plot .key { font-size: 1.15em; }
.plot .turn { font-weight: 400; }
.plot .who { width: 165pt; }
.stations { font-size: 11pt; }
.stations h1 { font-size: 30pt; }
.stations .key { font-size: 1.4em; }
.stations .cue, .stations .time { min-width: 76pt; }
.stations .below { margin-left: 82pt; }
`;

const BLOCK_CSS = `
article { border-top: 1.5pt solid #000; padding: 3pt 0 7pt; }
.run h2, .cards h2 { border: 0; }
.run article.revised { border-left: 3pt solid #000; padding-left: 5pt; }
h3 { font-size: 1.3em; }
h3 span { font-weight: 400; margin-left: 0.4em; white-space: nowrap; }
.title, .stamp { display: flex; justify-content: space-between; align-items: baseline; flex-wrap: wrap;
  gap: 0 8pt; margin-bottom: 2pt; }
.stamp b { font-size: 8pt; }
.stamp span { font-size: 6.5pt; }
.revised .stamp b { text-transform: uppercase; }
.columns { display: flex; gap: 14pt; align-items: flex-start; }
.columns > * { flex: 1; min-width: 0; }
.label { font-size: 0.8em; font-weight: 700; margin-right: 2pt; }
.alert { font-weight: 700; margin-top: 3pt; }

.cards { font-size: 9pt; }
.cards .unbroken .band { display: flex; }
.cards article { padding: 9pt; border: 0.75pt dashed #000; }
.cards article.revised { border-left: 3pt solid #000; }
.cards .unbroken article { width: 50%; }
.cards .unbroken .columns { display: block; }
`;

export function buildStylesheet({ paper, hasCssMargins }: PageSetup): string {
  const margin = hasCssMargins ? ` margin: ${PAGE_MARGIN_PT}pt;` : '';
  const pageNumber = `@bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9pt ${FONT_FAMILY}; }`;
  return `@page { size: ${paper} portrait;${margin} ${pageNumber} }${COMMON_CSS}${ROW_CSS}${BLOCK_CSS}`;
}
