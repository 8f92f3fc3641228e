import type { Cell, Sheet } from 'hucre';

// hucre reports hidden and struck-through content only for XLSX. These functions supply it for ODS.

/** Replaces the font color of a struck cell style, since hucre passes a color on. */
const STRUCK_COLOR = 'STRUCK';
/** A private-use character that delimits struck words within a cell. */
const STRUCK_DELIMITER = '\uE000';
const STRUCK_PATTERN = /style:text-line-through-(style|type)="(?!none)/;

function getAttribute(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`).at(1)?.split('"')[0];
}

function findStyleNames(xml: string, pattern: RegExp): Set<string | undefined> {
  const styles = xml.split(/(?=<style:style )/).slice(1);
  return new Set(
    styles.filter((style) => pattern.test(style)).map((style) => getAttribute(style, 'style:name')),
  );
}

/** Rewrites `content.xml` so that `applyOdsFormatting` can tell which text is struck through. */
export function markStruckText(xml: string): string {
  const styleNames = findStyleNames(xml, STRUCK_PATTERN);
  if (styleNames.size === 0) return xml;
  return xml
    .replace(/<style:text-properties [^<>]*\/>/g, (tag) =>
      STRUCK_PATTERN.test(tag) ? `<style:text-properties fo:color="${STRUCK_COLOR}"/>` : tag,
    )
    .replace(
      /<text:span text:style-name="([^"<>]*)">([^<]*(?:<[^<>]*\/>[^<]*)*)<\/text:span>/g,
      (span, styleName: string, text: string) =>
        styleNames.has(styleName) ? STRUCK_DELIMITER + text + STRUCK_DELIMITER : span,
    );
}

/** Lists the hidden rows or columns of one table, up to `maxCount`. */
function listHiddenIndexes(tableXml: string, type: 'row' | 'column', maxCount: number): number[] {
  const indexes: number[] = [];
  let index = 0;
  for (const [tag] of tableXml.matchAll(new RegExp(`<table:table-${type}(?: [^<>]*)?/?>`, 'g'))) {
    const endIndex = Math.min(
      maxCount,
      index + Number(getAttribute(tag, `table:number-${type}s-repeated`) ?? 1),
    );
    const isHidden = (getAttribute(tag, 'table:visibility') ?? 'visible') !== 'visible';
    for (; index < endIndex; index += 1) if (isHidden) indexes.push(index);
  }
  return indexes;
}

function restoreStruckCells({ rows, cells: markedCells }: Sheet): Map<string, Cell> {
  const cells = new Map(markedCells);
  for (const [key, cell] of cells) {
    if (cell.style?.font?.color?.rgb === STRUCK_COLOR)
      cells.set(key, { ...cell, style: { ...cell.style, font: { strikethrough: true } } });
  }
  rows.forEach((values, rowIndex) =>
    values.forEach((value, columnIndex) => {
      if (typeof value !== 'string' || !value.includes(STRUCK_DELIMITER)) return;
      const richText = value
        .split(STRUCK_DELIMITER)
        .map((text, index) => ({ text, font: { strikethrough: index % 2 === 1 } }));
      cells.set(`${rowIndex},${columnIndex}`, { type: 'richText', value, richText });
    }),
  );
  return cells;
}

/** Completes the `sheets` that hucre read from `xml`, which is a result of `markStruckText`. */
export function applyOdsFormatting(sheets: readonly Sheet[], xml: string): Sheet[] {
  const hiddenStyleNames = findStyleNames(xml, /table:display="false"/);
  const tableXmls = xml.split(/(?=<table:table[ >])/).slice(1);
  return sheets.map((sheet, sheetIndex) => {
    const tableXml = tableXmls[sheetIndex] ?? '';
    const columnCount = sheet.rows.reduce((count, row) => Math.max(count, row.length), 0);
    const hiddenColumnIndexes = new Set(listHiddenIndexes(tableXml, 'column', columnCount));
    return {
      ...sheet,
      cells: restoreStruckCells(sheet),
      hidden: hiddenStyleNames.has(
        getAttribute(tableXml.slice(0, tableXml.indexOf('>')), 'table:style-name'),
      ),
      rowDefs: new Map(
        listHiddenIndexes(tableXml, 'row', sheet.rows.length).map((index) => [index, { hidden: true }]),
      ),
      columns: Array.from({ length: columnCount }, (_, index) => ({
        hidden: hiddenColumnIndexes.has(index),
      })),
    };
  });
}
