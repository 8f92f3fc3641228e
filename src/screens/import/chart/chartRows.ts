import { partition } from 'es-toolkit/array';
import type { ChartChange } from '../../../spreadsheet/charts/chartChanges';

export type ChartRow =
  | { type: 'heading'; text: string }
  | { type: 'problem'; text: string }
  | { type: 'change'; change: ChartChange }
  | { type: 'character'; character: string };

function listGroupRows(title: string, changes: readonly ChartChange[]): ChartRow[] {
  if (changes.length === 0) return [];
  return [
    { type: 'heading', text: `${title} (${changes.length})` },
    ...changes.map((change) => ({ type: 'change', change }) as const),
  ];
}

/** Back-to-back changes come first, because they are the dangerous ones. */
export function listChartChangeRows(changes: readonly ChartChange[]): ChartRow[] {
  const [backToBack, others] = partition(changes, (change) => change.isBackToBack);
  return [
    ...listGroupRows('No scene to change in', backToBack),
    ...listGroupRows('With time off stage', others),
  ];
}
