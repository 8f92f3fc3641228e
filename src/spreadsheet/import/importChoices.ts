import { isEqual } from 'es-toolkit/predicate';
import { DEFAULT_CHART_ANSWERS, type ChartAnswers } from '../charts/chartAnswers';
import { resolveLayout, type LayoutChoices } from './columns/sheetLayout';
import type { SheetAnalysis, SheetRole } from './sheetRoles';
import type { Table } from './table';

export type SheetChoices = LayoutChoices & { role?: SheetRole };

/** Everything that the user has corrected or answered. Whatever is absent takes the likeliest value. */
export type ImportChoices = {
  /** By sheet index. */
  sheets: Record<number, SheetChoices | undefined>;
  /** By question id. */
  answers: Record<string, string>;
  chartAnswers: ChartAnswers;
};

export const DEFAULT_CHOICES: ImportChoices = {
  sheets: {},
  answers: {},
  chartAnswers: DEFAULT_CHART_ANSWERS,
};

export function setAnswer(choices: ImportChoices, questionId: string, answer: string): ImportChoices {
  return { ...choices, answers: { ...choices.answers, [questionId]: answer } };
}

export function patchSheetChoices(
  choices: ImportChoices,
  sheetIndex: number,
  patch: SheetChoices,
): ImportChoices {
  return {
    ...choices,
    sheets: { ...choices.sheets, [sheetIndex]: { ...choices.sheets[sheetIndex], ...patch } },
  };
}

/** An import is either from lists of changes or from charts, so choosing one leaves out the other. */
export function setSheetRole(
  choices: ImportChoices,
  sheets: readonly SheetAnalysis[],
  sheetIndex: number,
  role: SheetRole,
): ImportChoices {
  const rivalRole = { changes: 'chart', chart: 'changes', records: null, unused: null }[role];
  const withoutRivals = sheets.reduce(
    (next, sheet, index) =>
      sheet.role === rivalRole ? patchSheetChoices(next, index, { role: 'unused' }) : next,
    choices,
  );
  return patchSheetChoices(withoutRivals, sheetIndex, { role });
}

/** True if choices made for `first` still apply to `second`, as they do after a cell is corrected. */
export function hasSameLayout(first: readonly Table[], second: readonly Table[]): boolean {
  const listLayouts = (tables: readonly Table[]): unknown[] =>
    tables.map((table) => {
      const { headerRowIndex, headings } = resolveLayout(table);
      return [table.name, headerRowIndex, headings];
    });
  return isEqual(listLayouts(first), listLayouts(second));
}
