import { useState, type ReactElement, type ReactNode } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { usePlanSearch } from '../../commands/usePlanSearch';
import { applyPlan, searchPlan } from '../../planning/plan';
import { describePlanScope } from '../../planning/planDifferences';
import { getRecordName } from '../../production/records';
import type { Production } from '../../production/schema';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { PlanAdvice } from './PlanAdvice';
import { PlanPreview } from './PlanPreview';

type Props = { production: Production; absentId?: string; keepsTeams?: boolean; controls: ReactNode };

/** Searches for turns and teams in the background, then previews them. */
export function SearchedPlan({ production, absentId, keepsTeams = false, controls }: Props): ReactElement {
  const navigation = useRootNavigation();
  const absentName = getRecordName(production, 'dresser', absentId ?? null);
  const [progress, setProgress] = useState(0);
  const { result: plan } = usePlanSearch(searchPlan, {
    production,
    absentId,
    keepsTeams,
    onProgress: setProgress,
  });
  if (!plan)
    return (
      <>
        <ScrollArea>
          {controls}
          <Spinner label="Planning" />
          <Text isCentered>{`Trying turns and teams: ${Math.round(progress * 100)}%`}</Text>
          {/* Not in the footer, where the plan's own buttons can appear under the finger. */}
          <Button label="Cancel" onPress={() => navigation.goBack()} />
        </ScrollArea>
        <Footer />
      </>
    );
  return (
    <PlanPreview
      production={production}
      edit={(current, context) => applyPlan(current, plan, context)}
      absentName={absentName}
      description={absentName ? `Planned without ${absentName}` : 'Applied the dresser plan'}
      controls={controls}
      note={describePlanScope(production, plan)}
      renderAdvice={(planned) =>
        !keepsTeams && <PlanAdvice production={production} planned={planned} absentId={absentId} />
      }
    />
  );
}
