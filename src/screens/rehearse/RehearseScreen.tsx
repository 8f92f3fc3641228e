import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { useWakeLock } from '../../commands/useWakeLock';
import { Screen } from '../../components/Screen';
import { joinParts } from '../../format/text';
import { getChangeName, resolveNames } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import type { TimingMode } from '../../rehearsal/activeAttempt';
import { listChangeMarks } from '../../schedule/changeIssues';
import { useProduction } from '../../store/storeHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { AttemptOverview } from './AttemptOverview';
import { AttemptTimer } from './AttemptTimer';
import { useRehearsal } from './useRehearsal';

function Rehearse({ production, change }: { production: Production; change: QuickChange }): ReactElement {
  useWakeLock();
  const rehearsal = useRehearsal(production, change);
  const [mode, setMode] = useState<TimingMode>('steps');
  const { active } = rehearsal;

  useLeaveGuard(active !== null, rehearsal.askToStop);

  const marks = listChangeMarks(production, change).map(({ text }) => text);
  const props = { production, change, rehearsal };
  return (
    <Screen
      title={`Rehearse ${getChangeName(production, change)}`}
      subtitle={joinParts([...marks, describeLooks(resolveNames(production, change))])}
    >
      {active ? (
        <AttemptTimer {...props} active={active} />
      ) : (
        <AttemptOverview {...props} mode={mode} onChangeMode={setMode} />
      )}
    </Screen>
  );
}

export function RehearseScreen({ route }: ScreenProps<'Rehearse'>): ReactElement {
  const production = useProduction();
  const change = findChange(production, route.params.changeId);
  if (change) return <Rehearse production={production} change={change} />;
  return (
    <Screen title="Rehearse">
      <ScrollArea>
        <EmptyState icon="stopwatch-outline" title="This change is no longer in the show" />
      </ScrollArea>
      <Footer />
    </Screen>
  );
}
