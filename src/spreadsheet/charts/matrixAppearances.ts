import { isPlaceholder } from '../import/cellText';
import type { Appearance, Chart } from './chart';
import { countDistinct, isContinuation, isMostly, splitCellLooks, splitPieces } from './chartCells';
import { createAppearanceCounter } from './chartLimits';
import { findChartTerm, type ChartTerm } from './headingTerms';
import { listPartCells, type MatrixColumn, type MatrixLayout } from './matrixLayout';
import { readMatrixParts } from './matrixParts';
import { listPartPerformers } from './parts';
import { isUntitledScene } from './sceneNames';

/** The look of a cell that says "TBC". The performer is on, so a change must not be missed. */
const UNDECIDED_LOOK = 'To be decided';

/** The columns that describe the parts. `names` is not empty. */
type PartColumns = { names: MatrixColumn[]; look?: MatrixColumn; pieces?: MatrixColumn };

/** True when the cells number or letter each performer's costumes: 1, 1, 2 or A, B, A. */
function hasLookCodes(cells: readonly string[]): boolean {
  return countDistinct(cells) > 1 && cells.every((cell) => /^(\d{0,2}|[a-h])$/i.test(cell));
}

/** True for dancers marked against numbers, where the number is the look. */
function isRecital({ nameRow, sceneColumns }: MatrixLayout, nameTerm: ChartTerm | undefined): boolean {
  if (
    nameTerm === 'character' ||
    isMostly(
      sceneColumns.map((column) => column.heading),
      isUntitledScene,
    )
  )
    return false;
  return nameTerm === 'performer' || nameRow.type === 'title' || nameRow.type === 'number';
}

/** Lists the looks in each of one part's `cells`. A ditto or a plain mark continues the look before it. */
function readCellLooks(cells: readonly string[]): string[][] {
  let currentLook: string | undefined;
  return cells.map((cell) => {
    if (cell === '') return [];
    if (isContinuation(cell) || /^[x✓✔•]$/i.test(cell)) return [currentLook ?? UNDECIDED_LOOK];
    const looks = splitCellLooks(cell).map((look) => (isPlaceholder(look) ? UNDECIDED_LOOK : look));
    currentLook = looks.at(-1) ?? currentLook;
    return looks;
  });
}

/** `sceneIndexes` has the index of the scene of each of `layout.sceneColumns`. */
export function readMatrixAppearances(
  layout: MatrixLayout,
  columns: PartColumns,
  sceneIndexes: readonly number[],
): Pick<Chart, 'type' | 'appearances' | 'hasAmbiguousNames'> {
  const partCells = listPartCells(layout);
  const nameTerm = findChartTerm(columns.names[0].heading);
  const hasCodes = nameTerm === 'performer' && !columns.look && hasLookCodes(partCells.flat());
  const namesLooks = !layout.hasMarks || hasCodes || columns.look !== undefined;
  const { parts, isAmbiguous } = readMatrixParts(columns.names, namesLooks || isRecital(layout, nameTerm));
  const hasCharacters = parts.some((part) => part.character !== '');
  const hasMarks = layout.hasMarks && (hasCharacters || !hasCodes);

  const countAppearances = createAppearanceCounter();
  const appearances = listPartPerformers(parts).flatMap((performers, partIndex): Appearance[] => {
    const { character } = parts[partIndex];
    const pieces = splitPieces(columns.pieces?.cells[partIndex] ?? '');
    const rowLook = columns.look?.cells[partIndex] ?? '';
    const cells = partCells[partIndex];
    const cellLooks = hasMarks ? cells.map((cell) => (cell ? [rowLook] : [])) : readCellLooks(cells);
    countAppearances(cellLooks.flat().length * performers.length);
    return cellLooks.flatMap((looks, columnIndex) =>
      looks.flatMap((look) =>
        performers.map((performer) => ({
          performer,
          character,
          sceneIndex: sceneIndexes[columnIndex],
          look,
          pieces,
        })),
      ),
    );
  });
  return {
    type: hasMarks ? 'marks' : 'looks',
    appearances: appearances.filter(({ performer, character }) => performer !== '' || character !== ''),
    hasAmbiguousNames: isAmbiguous && (hasCharacters || !namesLooks),
  };
}
