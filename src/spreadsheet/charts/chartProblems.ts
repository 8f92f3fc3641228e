import { formatList } from '../../format/text';
import { findChartTerm } from './headingTerms';

/** Names the rows and columns that were skipped. Totals and running numbers need no mention. */
export function describeUnusedHeadings(headings: readonly string[]): string[] {
  const notable = [...new Set(headings)].filter((heading) => {
    const term = findChartTerm(heading);
    return heading !== '' && term !== 'total' && term !== 'number';
  });
  return notable.length === 0 ? [] : [`Not used: ${formatList(notable, (heading) => `“${heading}”`)}.`];
}
