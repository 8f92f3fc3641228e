import { formatStepDuration } from '../format/showClock';
import { normalizeName } from '../format/text';
import { memoizeByLists } from '../production/memoize';
import type { Production } from '../production/schema';

const MAX_SUGGESTION_COUNT = 6;

export type StepSuggestion = {
  description: string;
  durationSec: number | null;
  key: string;
  useCount: number;
};

/** Lists distinct steps, most used first, each with its last known duration. */
const listUsedSteps = memoizeByLists(['changes'], ({ changes }): StepSuggestion[] => {
  const keysByDescription = new Map<string, string>();
  const suggestions = new Map<string, StepSuggestion>();
  for (const { steps } of changes) {
    for (const { description, durationSec } of steps) {
      const key = keysByDescription.get(description) ?? normalizeName(description);
      keysByDescription.set(description, key);
      const suggestion = suggestions.get(key) ?? { description, durationSec, key, useCount: 0 };
      suggestion.useCount += 1;
      suggestion.durationSec = durationSec ?? suggestion.durationSec;
      suggestions.set(key, suggestion);
    }
  }
  return [...suggestions.values()].sort((first, second) => second.useCount - first.useCount);
});

/** Suggests used steps whose description contains `query` and is not in `excludedDescriptions`. */
export function suggestSteps(
  production: Production,
  query: string,
  excludedDescriptions: readonly string[],
): StepSuggestion[] {
  const queryKey = normalizeName(query);
  const excludedKeys = new Set(excludedDescriptions.map(normalizeName));
  const matches: StepSuggestion[] = [];
  for (const suggestion of listUsedSteps(production)) {
    if (suggestion.key.includes(queryKey) && !excludedKeys.has(suggestion.key)) matches.push(suggestion);
    if (matches.length === MAX_SUGGESTION_COUNT) break;
  }
  return matches;
}

export function formatSuggestion({ description, durationSec }: StepSuggestion): string {
  return `${description} · ${formatStepDuration(durationSec)}`;
}

export function listSections({ changes }: Production): string[] {
  return [...new Set(changes.map((change) => change.section))].filter(Boolean);
}
