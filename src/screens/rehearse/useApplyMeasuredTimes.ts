import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { getChangeName } from '../../production/changeNames';
import { STEP_DURATION_RANGE } from '../../production/limits';
import type { Production, QuickChange } from '../../production/schema';
import { applyMeasuredDurations, listApplicableSources } from '../../rehearsal/attempts';
import { isLatestAttemptScaled, type MeasurementSource } from '../../rehearsal/stepMeasurements';
import type { Answer } from '../../ui/QuestionDialog';
import { useDialogs } from '../../ui/useDialogs';

function describeEffect(change: QuickChange, sources: readonly MeasurementSource[]): string {
  if (change.steps.length === 0) return 'This gives the change one step, as long as the try.';
  return isLatestAttemptScaled(change) && sources.includes('latestSec')
    ? 'The latest try timed only the whole change, so it stretches or shrinks every step in proportion.'
    : 'This replaces the planned time of each step.';
}

/** Returns a function that asks which measurements to use, then copies them into the plan. */
export function useApplyMeasuredTimes(production: Production, change: QuickChange): () => Promise<void> {
  const dialogs = useDialogs();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  return async () => {
    const sources = listApplicableSources(change);
    if (sources.length === 0) {
      await dialogs.alert(
        'No times to use',
        `Time each step first. A step lasts at most ${STEP_DURATION_RANGE.maxSec} seconds.`,
      );
      return;
    }
    const answers: Answer<MeasurementSource>[] = [
      {
        label: change.steps.length > 1 ? 'Slowest per step' : 'Slowest try',
        value: 'slowestSec',
        variant: 'secondary',
      },
      { label: 'Latest try', value: 'latestSec' },
    ];
    const source = await dialogs.askQuestion({
      title: 'Use these times',
      message: describeEffect(change, sources),
      answers: answers.filter(({ value }) => sources.includes(value)),
    });
    if (!source) return;
    const edit = await offerReapproval((current, context) =>
      applyMeasuredDurations(current, change, source, context),
    );
    if (edit)
      commitEdit(`Used measured times for ${getChangeName(production, change)}`, edit, { hasToast: true });
  };
}
