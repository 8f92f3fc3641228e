import { countTimes, hasTrailingNumber, isTotalLabel, splitSteps } from '../import/cells/stepText';
import { isFormulaError, isPlaceholder } from '../import/cellText';
import { isFillerText } from '../import/rows/rowText';
import { quoteLiteral, unquoteLiteral } from '../workbookFormat';

/** Quotes `text` if import would trim it, unquote it or take it for an error value, or if `isAmbiguous`. Ordinary text is left plain. */
export function protectText(text: string, isAmbiguous = false): string {
  return isAmbiguous || text !== text.trim() || isFormulaError(text) || unquoteLiteral(text) !== null
    ? quoteLiteral(text)
    : text;
}

/** Quotes a description that import would read as a time, a total, a list of steps or nothing. */
export function protectStepDescription(description: string, isTimed: boolean): string {
  const isSplit = !isTimed && splitSteps(description)[0]?.description !== description;
  return protectText(
    description,
    isSplit ||
      hasTrailingNumber(description) ||
      countTimes(description) > 0 ||
      isTotalLabel(description) ||
      isPlaceholder(description) ||
      isFillerText(description),
  );
}
