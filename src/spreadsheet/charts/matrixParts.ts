import { fillForward, isMark, isMostly, resolveContinuations } from './chartCells';
import { findChartTerm, isPlotHeading, type ChartTerm } from './headingTerms';
import { MAX_NAME_COLUMN_COUNT, type MatrixColumn, type MatrixLayout } from './matrixLayout';
import { guessIsPerformerFirst, readPairedLabels, type PartList } from './parts';

/** Headings that can stand above the names: they say nothing of them, or they head the row of scenes. */
const UNSPECIFIC_TERMS: (ChartTerm | undefined)[] = [
  undefined,
  'person',
  'scene',
  'title',
  'number',
  'act',
  'page',
];

/** Lists the one or two columns that name the parts, left to right. */
export function findNameColumns({ otherColumns, sceneColumns }: MatrixLayout): MatrixColumn[] {
  const textColumns = otherColumns.filter(
    ({ heading, cells }) => !isPlotHeading(heading) && !isMostly(cells, (cell) => /^\d+$/.test(cell)),
  );
  const headed = (['performer', 'character'] as const).flatMap(
    (term) => textColumns.find((column) => findChartTerm(column.heading) === term) ?? [],
  );
  const unheaded = textColumns.filter(
    ({ index, heading, cells }) =>
      index < sceneColumns[0].index &&
      UNSPECIFIC_TERMS.includes(findChartTerm(heading)) &&
      !isMostly(cells, isMark),
  );
  return [...headed, ...unheaded]
    .slice(0, MAX_NAME_COLUMN_COUNT)
    .sort((first, second) => first.index - second.index);
}

function readTwoColumns(first: MatrixColumn, second: MatrixColumn): PartList {
  const [firstTerm, secondTerm] = [findChartTerm(first.heading), findChartTerm(second.heading)];
  const isStatedFirst = firstTerm === 'performer' || secondTerm === 'character';
  const isStated = isStatedFirst || firstTerm === 'character' || secondTerm === 'performer';
  const isPerformerFirst = isStated
    ? isStatedFirst
    : guessIsPerformerFirst(fillForward(first.cells), second.cells);
  // A performer who comes first is written once for all their characters. After a character, a blank is not cast yet.
  const performers = isPerformerFirst ? fillForward(first.cells) : resolveContinuations(second.cells);
  const characters = isPerformerFirst ? second.cells : first.cells;
  return {
    parts: characters.map((character, index) => ({ performer: performers[index], character })),
    isAmbiguous: !isStated,
  };
}

/** Reads one part for each row. `holdsPerformers` says how to take a lone column of plain names. */
export function readMatrixParts(nameColumns: readonly MatrixColumn[], holdsPerformers: boolean): PartList {
  const [first, second] = nameColumns;
  if (second) return readTwoColumns(first, second);
  const names = fillForward(first.cells);
  return (
    readPairedLabels(names, first.heading) ?? {
      parts: names.map((name) =>
        holdsPerformers ? { performer: name, character: '' } : { performer: '', character: name },
      ),
      isAmbiguous: findChartTerm(first.heading) !== (holdsPerformers ? 'performer' : 'character'),
    }
  );
}
