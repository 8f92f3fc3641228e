import { PAGE_MARGIN_PT, type PageSetup } from './paper';

// Black on white with borders and no fills, so that a photocopy loses nothing.
const SHEET_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10pt/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: #000;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
section + section { break-before: page; page-break-before: always; }
header { padding-bottom: 8pt; }
h1 { font-size: 2.2em; line-height: 1.15; }
h2 { font-size: 1.3em; }
h2 span { font-weight: 400; margin-left: 0.4em; white-space: nowrap; }
.subheading { font-size: 1.15em; font-weight: 700; }
.details { font-size: 10pt; }
.reminder { font-size: 8.5pt; font-style: italic; margin-top: 3pt; }

article { break-inside: avoid; page-break-inside: avoid; border-top: 1.5pt solid #000; padding: 5pt 0 7pt; }
.title { display: flex; justify-content: space-between; align-items: baseline; flex-wrap: wrap; gap: 0 8pt; margin-bottom: 3pt; }
.overrun { border: 1.5pt solid #000; padding: 0 3pt; display: inline-block; }
.columns { display: flex; gap: 14pt; align-items: flex-start; }
.columns > * { flex: 1; min-width: 0; }
.performer { font-size: 1.1em; }
.label { font-size: 0.8em; font-weight: 700; margin-right: 2pt; }
.notes { white-space: pre-wrap; margin-top: 2pt; }
.alert { font-weight: 700; border-left: 3pt solid #000; padding-left: 4pt; margin-top: 3pt; }
.transition { margin-top: 4pt; }
.move { display: inline-block; border: 1.5pt solid #000; border-radius: 8pt; padding: 0 6pt; margin-left: 4pt; }
.stamp { font-size: 6.5pt; text-align: right; margin-top: 3pt; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; page-break-inside: avoid; }
td { border-bottom: 0.5pt solid #888; padding: 1pt 0; vertical-align: top; }
th { font-size: 7pt; text-align: left; }
.number { width: 1.7em; white-space: nowrap; }
.time { width: 34pt; padding-left: 0.9em; text-align: right; white-space: nowrap; }

.presets { list-style: none; margin-top: 3pt; }
.presets li { display: flex; gap: 6pt; break-inside: avoid; }
.checkbox { flex: none; width: 0.9em; height: 0.9em; margin-top: 0.2em; border: 1.2pt solid #000; }

.tracks, .performers { font-size: 11pt; }
.stations { font-size: 15pt; }
.stations h2 { font-size: 1.5em; }
.stations .alert { font-size: 0.8em; }

.cards { font-size: 9pt; }
.cards h1 { font-size: 1.5em; }
.card-row { display: flex; break-inside: avoid; page-break-inside: avoid; }
.card-row + .card-row { margin-top: -0.75pt; }
.card-row article { width: 50%; min-height: 2.75in; padding: 9pt; border: 0.75pt dashed #000; }
.card-row article + article { border-left: 0; }
.card-row.wide article { width: 100%; }
.card-row:not(.wide) .columns { display: block; }
.card-row table { margin-top: 3pt; }
`;

export function buildStylesheet({ paper, hasCssMargins }: PageSetup): string {
  const margin = hasCssMargins ? ` margin: ${PAGE_MARGIN_PT}pt;` : '';
  return `@page { size: ${paper} portrait;${margin} }${SHEET_CSS}`;
}
