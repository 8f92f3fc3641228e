import type { ReactElement } from 'react';
import { useRootNavigation } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { useUpdateRun } from '../../commands/useRunThrough';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../format/text';
import { applyMeasuredWindows } from '../../rehearsal/applyMeasuredWindows';
import { listMeasuredWindows } from '../../rehearsal/measuredWindows';
import { markRunApplied, reopenRun } from '../../rehearsal/runClock';
import { describeRunStart } from '../../rehearsal/runText';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { ScrollArea } from '../../ui/ScrollArea';
import { SplitView, useIsWide } from '../../ui/SplitView';
import { useDialogs } from '../../ui/useDialogs';
import { MeasuredWindowCard } from './MeasuredWindowCard';
import { RUN_SCREEN_TITLE, type RunProps } from './runProps';
import { RunSummary } from './RunSummary';

export function RunReview({ production, run }: RunProps): ReactElement {
  const isWide = useIsWide();
  const navigation = useRootNavigation();
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const updateRun = useUpdateRun();
  const windows = listMeasuredWindows(production, run);
  const selected = windows.filter(({ isSelected }) => isSelected);
  const countText = formatCount(selected.length, 'window');

  async function applyWindows(): Promise<void> {
    const edit = await offerReapproval((current, context) =>
      applyMeasuredWindows(current, selected, context),
    );
    const saved = edit && commitEdit(`Applied ${countText} from the run-through`, edit, { hasToast: true });
    if (!saved) return;
    updateRun((current) => markRunApplied(current, saved.updatedAt));
    navigation.popTo('Home');
  }

  async function discardRun(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Start a new run-through?',
      message: 'The measurements of this one are deleted. Windows already applied stay in the plan.',
      confirmLabel: 'Discard this one',
      variant: 'danger',
    });
    if (isConfirmed) updateRun(() => null);
  }

  const summary = <RunSummary production={production} run={run} windows={windows} />;
  const list = (
    <List
      data={windows}
      keyExtractor={({ change }) => change.id}
      renderItem={({ item }) => <MeasuredWindowCard production={production} measured={item} />}
      ListHeaderComponent={isWide ? undefined : summary}
      ListEmptyComponent={
        <EmptyState
          icon="stopwatch-outline"
          title="Nothing was measured"
          message="Go back to the clock, or start a new run."
        />
      }
    />
  );
  return (
    <Screen title={RUN_SCREEN_TITLE} subtitle={describeRunStart(run)}>
      <SplitView main={list} side={isWide && <ScrollArea>{summary}</ScrollArea>} />
      <Footer>
        <ButtonRow>
          <Button grows label="New run" onPress={discardRun} />
          <Button grows label="Back to the clock" onPress={() => updateRun(reopenRun)} />
        </ButtonRow>
        <Button
          variant="primary"
          label={`Apply ${countText}`}
          disabled={selected.length === 0}
          onPress={applyWindows}
        />
      </Footer>
    </Screen>
  );
}
