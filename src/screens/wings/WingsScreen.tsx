import { useState, type ReactElement } from 'react';
import { useWakeLock } from '../../commands/useWakeLock';
import { listChangeOptions } from '../../components/pickerOptions';
import { Screen } from '../../components/Screen';
import { usePicker } from '../../components/usePicker';
import { joinParts } from '../../format/text';
import { getReaderId } from '../../paperwork/stepText';
import { findChange } from '../../production/records';
import { STAFFING_LABELS } from '../../schedule/staffing';
import { useProduction } from '../../store/storeHooks';
import { useSheetScope } from '../../store/useSheetScope';
import { Button, IconButton } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { OverlayProvider } from '../../ui/OverlayProvider';
import { ScrollArea } from '../../ui/ScrollArea';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { ColorSchemeContext } from '../../ui/theme';
import { UpcomingStops } from './UpcomingStops';
import { useWingsTrack } from './useWingsTrack';
import { WingsCarries } from './WingsCarries';
import { WingsChange } from './WingsChange';
import { WingsFooter } from './WingsFooter';
import { WingsShortcuts } from './WingsShortcuts';

function Wings(): ReactElement {
  useWakeLock();
  const production = useProduction();
  const picker = usePicker();
  const scope = useSheetScope(production);
  const isWide = useIsWide();
  const { track, index, goToIndex } = useWingsTrack(production, scope.filter);
  /** A change off this track that is being looked at. It does not move the stored position. */
  const [inspectedId, setInspectedId] = useState<string | null>(null);
  const inspected = findChange(production, inspectedId);
  const stop = track.stops.at(index);

  function showStop(stopIndex: number): void {
    setInspectedId(null);
    goToIndex(stopIndex);
  }

  async function pickStop(): Promise<void> {
    const changes = track.stops.map(({ change }) => change);
    const id = await picker.pickOption({
      title: 'Go to a cue',
      options: listChangeOptions(production, changes),
      selectedIds: stop && [stop.change.id],
    });
    if (id !== undefined) showStop(changes.findIndex((change) => change.id === id));
  }

  const main = inspected ? (
    <>
      <ScrollArea key={inspected.id}>
        <WingsChange production={production} change={inspected} readerId={null} />
      </ScrollArea>
      <Footer>
        <Button isLarge variant="primary" label="Back to the track" onPress={() => setInspectedId(null)} />
      </Footer>
    </>
  ) : (
    <>
      <ScrollArea key={stop?.change.id}>
        <WingsShortcuts
          production={production}
          scope={scope}
          presets={index === 0 ? track.presets : []}
          onRestart={index === 0 ? undefined : () => showStop(0)}
          onInspect={setInspectedId}
        />
        {index === 0 && (
          <WingsCarries
            production={production}
            title="First"
            carries={track.openingCarries}
            filter={scope.filter}
          />
        )}
        {stop && (
          <WingsChange
            production={production}
            change={stop.change}
            delivery={stop.delivery}
            readerId={getReaderId(scope.filter)}
          >
            <WingsCarries production={production} title="Then" carries={stop.carries} filter={scope.filter} />
          </WingsChange>
        )}
      </ScrollArea>
      <WingsFooter production={production} stop={stop} index={index} onGoToIndex={showStop} />
    </>
  );
  const positionText =
    stop &&
    joinParts([
      `${index + 1} of ${track.stops.length}`,
      stop.change.section,
      stop.change.notes && 'Read the note',
    ]);

  return (
    <Screen
      title={scope.label}
      subtitle={inspected ? STAFFING_LABELS.noDresser : positionText}
      actions={<IconButton label="Go to a cue" icon="list" disabled={!stop} onPress={pickStop} />}
    >
      <SplitView
        main={main}
        side={
          isWide && (
            <UpcomingStops production={production} track={track} index={index} onGoToIndex={showStop} />
          )
        }
      />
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
