import type { CellType } from './cellTypes';
import type { ColumnField } from './columnFields';

/** A column with a lower score was recognized by little more than its cells. */
export const MIN_CERTAIN_SCORE = 50;

export type ColumnGuess = {
  index: number;
  heading: string;
  /** The normalized heading. */
  key: string;
  samples: string[];
  cellType: CellType;
  field: ColumnField;
  score: number;
};

export function findGuess(columns: readonly ColumnGuess[], field: ColumnField): ColumnGuess | undefined {
  return columns.find((column) => column.field === field);
}
