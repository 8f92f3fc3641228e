import { mapValues } from 'es-toolkit/object';
import type { NamedRecords } from '../../../edits/namedRecords';
import { removeBrackets } from '../cellText';
import { normalizeHeading } from '../columns/headingText';
import type { Table } from '../table';

export type RecordSheetType = keyof NamedRecords;

const MAX_HEADER_ROW_INDEX = 6;
const MAX_HEADING_COUNT = 20;
const MAX_HEADING_LENGTH = 60;
const PERFORMER_PATTERN = /^((actor|performer|dancer|singer|artist|cast member)( name)?|who)$/;
/** A sheet with one of these headings has changes or scenes, whatever it is called. */
const CHANGE_HEADING_PATTERN = /^(cue|q|scene|sc|page|pg|exit|entrance|start|step|act)\b|^\d/;

type Definition = {
  sheetName: RegExp;
  /** Patterns for normalized headings. The first `requiredCount` columns must be present. */
  columns: Record<string, RegExp>;
  requiredCount: number;
};

const DEFINITIONS: Record<RecordSheetType, Definition> = {
  stations: {
    sheetName: /station|booth|location|place|room/i,
    columns: {
      name: /^(station|booth|where|name|location|place|room)( name)?$/,
      area: /^(stage )?(side|area|wing)$/,
      capacity: /^(hold|capacity|at once|fit|max)\b/,
      locationNote: /^(location|location note|note|description)$/,
    },
    requiredCount: 1,
  },
  walks: {
    sheetName: /walk|travel|crossing|distance/i,
    columns: {
      from: /^(from( side)?|between|side [a1])$/,
      to: /^(to( side)?|and|side [b2])$/,
      duration: /^(walk(ing)? ?)?(second|sec|time|duration|minute|min|)$/,
    },
    requiredCount: 3,
  },
  looks: {
    sheetName: /look|costume|piece|outfit/i,
    columns: {
      performer: PERFORMER_PATTERN,
      name: /^(look|costume|outfit)( name)?$/,
      pieces: /^(piece|item|garment)( list| note)?$/,
    },
    requiredCount: 3,
  },
  performers: {
    sheetName: /^(performers?|actors?|cast|company)( list)?$/i,
    columns: { name: new RegExp(`${PERFORMER_PATTERN.source}|^name$`), role: /^(role|character|part|play)$/ },
    requiredCount: 1,
  },
  dressers: {
    sheetName: /^dressers?( list)?$/i,
    columns: { name: /^(dresser|name|dresser name)$/, isOut: /^(out|absent)$/ },
    requiredCount: 1,
  },
  areas: { sheetName: /^(sides?|areas?)$/i, columns: { name: /^(side|area|name)$/ }, requiredCount: 1 },
};

/** `columnIndexes` has the keys of the type's columns, with -1 for a column that is absent. */
export type RecordSheetLayout = {
  type: RecordSheetType;
  headerRowIndex: number;
  columnIndexes: Record<string, number>;
  hasOtherColumns: boolean;
};

function matchHeadings(keys: readonly string[], { columns }: Definition): Record<string, number> {
  const usedIndexes = new Set<number>();
  return mapValues(columns, (pattern) => {
    const columnIndex = keys.findIndex(
      (key, index) => key !== '' && pattern.test(key) && !usedIndexes.has(index),
    );
    usedIndexes.add(columnIndex);
    return columnIndex;
  });
}

/** Recognizes a list of stations, walks, looks, people or sides by its name, or else by having only their headings. */
export function findRecordSheetLayout({ name, rows }: Table): RecordSheetLayout | null {
  for (const [headerRowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_INDEX).entries()) {
    const keys = cells
      .slice(0, MAX_HEADING_COUNT)
      .map((text) => normalizeHeading(removeBrackets(text.slice(0, MAX_HEADING_LENGTH))));
    const headingCount = keys.filter(Boolean).length;
    if (headingCount > 1 && keys.some((key) => CHANGE_HEADING_PATTERN.test(key))) return null;
    const isTitle = headingCount === 1 && rows.some((row) => row.filter(Boolean).length > 1);
    for (const [type, definition] of isTitle ? [] : Object.entries(DEFINITIONS)) {
      const columnIndexes = matchHeadings(keys, definition);
      const indexes = Object.values(columnIndexes);
      const matchCount = indexes.filter((index) => index !== -1).length;
      const hasOtherColumns = matchCount < headingCount;
      const isMatch = definition.sheetName.test(name) || (matchCount > 1 && !hasOtherColumns);
      if (isMatch && !indexes.slice(0, definition.requiredCount).includes(-1))
        return { type: type as RecordSheetType, headerRowIndex, columnIndexes, hasOtherColumns };
    }
  }
  return null;
}
