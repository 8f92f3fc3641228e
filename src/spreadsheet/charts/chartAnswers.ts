import { uniqBy } from 'es-toolkit/array';
import { normalizeName } from '../../format/text';
import type { Appearance, Chart } from './chart';
import { splitCast } from './chartCells';

/** What the user has said about a chart. */
export type ChartAnswers = {
  /** Chooses `chart.transposed`. */
  isTransposed: boolean;
  /** Takes the names that were read as performers for characters, and the reverse. */
  areNamesSwapped: boolean;
  /** The typed performers of each character that the chart does not cast, keyed by `normalizeName`. */
  casting: ReadonlyMap<string, string>;
  /** Changes with more scenes between exit and entrance are left out. Null keeps all. */
  maxScenesBetween: number | null;
};

export const DEFAULT_CHART_ANSWERS: ChartAnswers = {
  isTransposed: false,
  areNamesSwapped: false,
  casting: new Map(),
  maxScenesBetween: null,
};

export function orientChart(chart: Chart, { isTransposed }: ChartAnswers): Chart {
  return (isTransposed && chart.transposed) || chart;
}

function listAppearances(chart: Chart, answers: ChartAnswers): Appearance[] {
  const { appearances, hasAmbiguousNames } = orientChart(chart, answers);
  if (!hasAmbiguousNames || !answers.areNamesSwapped) return appearances;
  return appearances.map((appearance) => ({
    ...appearance,
    performer: appearance.character,
    character: appearance.performer,
  }));
}

/** Lists the characters for whom the chart names no performer, whether or not `answers` casts them. */
export function listUncastCharacters(chart: Chart, answers: ChartAnswers): string[] {
  const uncast = listAppearances(chart, answers).filter((appearance) => appearance.performer === '');
  return uniqBy([...new Set(uncast.map((appearance) => appearance.character))], normalizeName);
}

export function getCastingText({ casting }: ChartAnswers, character: string): string {
  return casting.get(normalizeName(character)) ?? '';
}

export function setCastingText(answers: ChartAnswers, character: string, text: string): ChartAnswers {
  return { ...answers, casting: new Map(answers.casting).set(normalizeName(character), text) };
}

/** Lists the appearances of `chart` that have a performer under `answers`. */
export function listCastAppearances(chart: Chart, answers: ChartAnswers): Appearance[] {
  return listAppearances(chart, answers).flatMap((appearance) =>
    appearance.performer === ''
      ? splitCast(getCastingText(answers, appearance.character)).map((performer) => ({
          ...appearance,
          performer,
        }))
      : appearance,
  );
}
