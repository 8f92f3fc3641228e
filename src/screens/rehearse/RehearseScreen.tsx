import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../commands/routes';
import { useLeaveGuard } from '../../commands/useLeaveGuard';
import { useWakeLock } from '../../commands/useWakeLock';
import { Screen } from '../../components/Screen';
import { joinParts } from '../../format/text';
import { resolveNames } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { isRunning } from '../../rehearsal/stopwatch';
import { useProduction } from '../../store/storeHooks';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { useDialogs } from '../../ui/useDialogs';
import { AttemptResults } from './AttemptResults';
import { StopwatchFace } from './StopwatchFace';
import { useRehearsal } from './useRehearsal';

const STEP_BUTTON_HEIGHT_RATIO = 0.2;

function Rehearse({ production, change }: { production: Production; change: QuickChange }): ReactElement {
  useWakeLock();
  const dialogs = useDialogs();
  const { height } = useWindowDimensions();
  const rehearsal = useRehearsal(change);
  const { active } = rehearsal;
  const names = resolveNames(production, change);
  const isPaused = active !== null && !isRunning(active.stopwatch);

  const confirmStop = (): Promise<boolean> =>
    dialogs.confirm({
      title: 'Stop this try?',
      message: 'An unfinished try is not kept.',
      confirmLabel: 'Stop',
      variant: 'danger',
      dismissLabel: 'Keep timing',
    });
  useLeaveGuard(active !== null, confirmStop);

  async function stopAttempt(): Promise<void> {
    if (await confirmStop()) rehearsal.discardAttempt();
  }

  return (
    <Screen
      title={`Rehearse ${change.cueLabel}`}
      subtitle={joinParts([names.performer, describeLooks(names)])}
    >
      <ScrollArea key={String(active !== null)}>
        {active || change.attempts.length === 0 ? (
          <StopwatchFace change={change} active={active} />
        ) : (
          <AttemptResults change={change} />
        )}
      </ScrollArea>
      {active ? (
        <Footer>
          <Button
            isLarge
            variant="primary"
            label="Step done"
            disabled={isPaused}
            onPress={rehearsal.finishStep}
            style={{ minHeight: height * STEP_BUTTON_HEIGHT_RATIO }}
          />
          <ButtonRow>
            <Button
              grows
              label="Undo tap"
              disabled={active.splitsMs.length === 0}
              onPress={rehearsal.undoTap}
            />
            <Button grows label={isPaused ? 'Resume' : 'Pause'} onPress={rehearsal.pauseOrResume} />
            <Button grows label="Stop" onPress={stopAttempt} />
          </ButtonRow>
        </Footer>
      ) : (
        <Footer>
          <ButtonRow>
            {rehearsal.isJustRecorded && <Button grows label="Undo tap" onPress={rehearsal.undoTap} />}
            <Button
              grows
              isLarge
              variant="primary"
              icon="play"
              label="Start a try"
              onPress={rehearsal.startAttempt}
            />
          </ButtonRow>
        </Footer>
      )}
    </Screen>
  );
}

export function RehearseScreen({ route }: ScreenProps<'Rehearse'>): ReactElement | null {
  const production = useProduction();
  const change = findChange(production, route.params.changeId);
  return change ? <Rehearse production={production} change={change} /> : null;
}
