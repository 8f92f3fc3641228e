import type { ReactElement } from 'react';
import { useWakeLock } from '../../commands/useWakeLock';
import { BufferBadge } from '../../components/changeParts';
import { listChangeOptions } from '../../components/pickerOptions';
import { Screen } from '../../components/Screen';
import { SheetEntryDetails } from '../../components/SheetEntryCard';
import { usePicker } from '../../components/usePicker';
import { formatOptionalClock } from '../../format/showClock';
import { joinParts } from '../../format/text';
import { EVERYONE_KEY } from '../../paperwork/paperworkState';
import { buildSheetEntry, NO_DRESSER } from '../../paperwork/sheetEntry';
import { describeGap } from '../../paperwork/transition';
import { findWingsPosition } from '../../paperwork/wingsPosition';
import { resolveNames } from '../../production/changeNames';
import { describeLooks } from '../../production/looks';
import { findChange } from '../../production/records';
import type { Production, QuickChange } from '../../production/schema';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch, useAppSelector, useProduction } from '../../store/storeHooks';
import { useSheetScope } from '../../store/useSheetScope';
import { Button, ButtonRow, IconButton } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { OverlayProvider } from '../../ui/OverlayProvider';
import { ScrollArea } from '../../ui/ScrollArea';
import { Text } from '../../ui/Text';
import { ColorSchemeContext } from '../../ui/theme';

function CurrentChange({
  production,
  change,
}: {
  production: Production;
  change: QuickChange;
}): ReactElement {
  const entry = buildSheetEntry(production, change);
  return (
    <>
      {entry.dressers.length === 0 && (
        <Notice tone="danger" text={`${NO_DRESSER}: nobody is assigned to this change.`} />
      )}
      <Text role="heading" variant="display">
        {change.cueLabel}
      </Text>
      <Row wraps spreads>
        <Text variant="large" color="muted">
          {formatOptionalClock(change.windowStartSec)}
        </Text>
        <BufferBadge isLarge timing={entry.timing} />
      </Row>
      <Column gap="none">
        <Text variant="display" color="accent">
          {entry.performer || 'No performer'}
        </Text>
        <Text variant="large">{describeLooks(entry)}</Text>
      </Column>
      <SheetEntryDetails isLarge entry={entry} />
    </>
  );
}

function NextChange({
  production,
  current,
  next,
}: {
  production: Production;
  current: QuickChange;
  next: QuickChange;
}): ReactElement {
  const { performer, station, dressers } = resolveNames(production, next);
  return (
    <Column gap="none">
      <Text variant="heading">Next: {joinParts([next.cueLabel, station], ' at ')}</Text>
      <Text color="muted">
        {joinParts([performer, describeGap(current, next), dressers.length === 0 && NO_DRESSER])}
      </Text>
    </Column>
  );
}

function Wings(): ReactElement {
  useWakeLock();
  const production = useProduction();
  const dispatch = useAppDispatch();
  const picker = usePicker();
  const scope = useSheetScope(production);
  const positions = useAppSelector((state) => state.openProduction.workspace.wingsPositions);
  const trackKey = scope.filter?.id ?? EVERYONE_KEY;
  const rememberedId = positions[trackKey] ?? null;
  const { current, previous, next, index, count } = findWingsPosition(
    scope,
    findChange(production, rememberedId),
  );

  function showChange(changeId: string | undefined): void {
    if (changeId !== undefined)
      dispatch(workspaceUpdated({ wingsPositions: { ...positions, [trackKey]: changeId } }));
  }

  async function pickChange(title: string, changes: QuickChange[]): Promise<void> {
    showChange(
      await picker.pickOption({
        title,
        options: listChangeOptions(production, changes),
        selectedIds: current && [current.id],
      }),
    );
  }

  return (
    <Screen
      title={scope.label}
      subtitle={index === -1 ? NO_DRESSER : `${index + 1} of ${count}`}
      actions={
        <IconButton
          label="Go to a cue"
          icon="list"
          onPress={() => pickChange('Go to a cue', scope.approved)}
        />
      }
    >
      <ScrollArea key={current?.id}>
        {scope.unstaffed.length > 0 && (
          <Button
            icon="warning"
            label={`${NO_DRESSER} (${scope.unstaffed.length})`}
            onPress={() => pickChange(NO_DRESSER, scope.unstaffed)}
          />
        )}
        {current && <CurrentChange production={production} change={current} />}
      </ScrollArea>
      <Footer>
        {current && next ? (
          <NextChange production={production} current={current} next={next} />
        ) : (
          <Text variant="heading">Last change</Text>
        )}
        <ButtonRow>
          <Button
            grows
            isLarge
            label="Previous"
            disabled={!previous}
            onPress={() => showChange(previous?.id)}
          />
          <Button
            isLarge
            variant="primary"
            label="Next"
            disabled={!next}
            onPress={() => showChange(next?.id)}
            style={{ flexGrow: 3 }}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

/** Has its own OverlayProvider so that its dialogs are dark too. */
export function WingsScreen(): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <OverlayProvider>
        <Wings />
      </OverlayProvider>
    </ColorSchemeContext>
  );
}
