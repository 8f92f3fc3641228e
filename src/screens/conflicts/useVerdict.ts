import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePlanSearch } from '../../commands/usePlanSearch';
import { searchVerdict, type Verdict } from '../../planning/verdict';
import type { Production } from '../../production/schema';
import { getConflicts } from '../../schedule/conflicts';

/** About a person's reaction time. */
const SETTLE_DELAY_MS = 300;

type VerdictState = {
  /** Undefined while it is being worked out, and when there is no conflict. */
  verdict: Verdict | undefined;
  /** May belong to an earlier version of the production. */
  lastVerdict: Verdict | undefined;
  /** False until SETTLE_DELAY_MS after `verdict` has arrived and reordered the cards. */
  isSettled: boolean;
};

/** Works out the verdict in the background while the screen is focused. */
export function useVerdict(production: Production): VerdictState {
  const isFocused = useIsFocused();
  const hasConflicts = getConflicts(production).pairCount > 0;
  const { result: verdict, lastResult: lastVerdict } = usePlanSearch(searchVerdict, {
    production,
    isEnabled: isFocused && hasConflicts,
  });
  const [settledVerdict, setSettledVerdict] = useState<Verdict | null>(null);
  useEffect(() => {
    if (!verdict) return undefined;
    const timeout = setTimeout(() => setSettledVerdict(verdict), SETTLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [verdict]);
  return { verdict, lastVerdict, isSettled: !hasConflicts || verdict === settledVerdict };
}
