import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useSteadyClock } from '../../commands/useSteadyClock';
import { listChangeOptions } from '../../components/pickerOptions';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { timeTextSchemas } from '../../edits/forms';
import { formatClock, formatOptionalClock } from '../../format/showClock';
import { findChange } from '../../production/records';
import type { Production } from '../../production/schema';
import { startRunThrough } from '../../rehearsal/runThrough';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { ClockField } from '../../ui/ClockField';
import { Footer } from '../../ui/Footer';
import { ScrollArea } from '../../ui/ScrollArea';
import { Text } from '../../ui/Text';
import { RUN_SCREEN_TITLE } from './runProps';

const TOP_OF_SHOW = { id: '', label: 'Top of the show' };

export function RunSetup({ production }: { production: Production }): ReactElement {
  const dispatch = useAppDispatch();
  const readClock = useSteadyClock();
  const [firstChangeId, setFirstChangeId] = useState(TOP_OF_SHOW.id);
  const [clockText, setClockText] = useState(formatClock(0));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const clock = v.safeParse(timeTextSchemas.windowStartSec, clockText);

  function selectFirstChange(changeId: string): void {
    const change = findChange(production, changeId);
    setFirstChangeId(changeId);
    setClockText(formatOptionalClock(change ? change.windowStartSec : 0, ''));
  }

  function startClock(): void {
    setIsSubmitted(true);
    if (!clock.success) return;
    const { nowMs, offsetMs } = readClock();
    dispatch(
      workspaceUpdated({ runThrough: startRunThrough(firstChangeId || null, clock.output, nowMs, offsetMs) }),
    );
  }

  return (
    <Screen title={RUN_SCREEN_TITLE} subtitle={production.title}>
      <ScrollArea>
        <Text>
          Start the show clock. Tap the large button as performers exit, and Entrance as each goes back on.
          Tap a name to mend a tap. The plan stays as it is until you choose what to apply.
        </Text>
        <SelectField
          label="Start from"
          options={[TOP_OF_SHOW, ...listChangeOptions(production)]}
          value={firstChangeId}
          onChange={selectFirstChange}
        />
        <ClockField
          label="Show clock starts at"
          value={clockText}
          onChangeText={setClockText}
          error={isSubmitted ? clock.issues?.[0].message : undefined}
        />
      </ScrollArea>
      <Footer>
        <Button isLarge variant="primary" icon="play" label="Start the clock" onPress={startClock} />
      </Footer>
    </Screen>
  );
}
