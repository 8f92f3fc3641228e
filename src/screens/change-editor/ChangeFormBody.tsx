import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ChangeFormValues } from '../../edits/change-form/formValues';
import { moveStep } from '../../edits/change-form/stepEdits';
import { CHANGE_FIELDS } from '../../production/changeFields';
import { groupSteps } from '../../schedule/stepTimes';
import { AfterFirstPaint } from '../../ui/AfterFirstPaint';
import { FormTextField } from '../../ui/FormTextField';
import { Column, useGutter } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ReorderList } from '../../ui/ReorderList';
import { SectionHeading } from '../../ui/SectionHeading';
import { SPACE } from '../../ui/theme';
import { ChangeSummary } from './fields/ChangeSummary';
import { ClearableMarks } from './fields/ClearableMarks';
import { NewChangeFields } from './fields/NewChangeFields';
import { useChangeForm } from './formContext';
import { AddStepControls } from './steps/AddStepControls';
import { StepRow, type StepPosition } from './steps/StepRow';
import type { EditorFocus } from './useEditorFocus';

/** As many steps as fit under the summary on a phone. The list mounts the rest in later batches. */
const INITIAL_STEP_COUNT = 6;

function listStepPositions({ steps }: ChangeFormValues): StepPosition[] {
  return groupSteps(steps).flatMap((group) =>
    group.map((step, index) => ({
      stepId: step.id,
      startsGroup: index === 0,
      endsGroup: index === group.length - 1,
    })),
  );
}

type Props = {
  focus: EditorFocus;
  /** True in the editor's first frame. */
  isOpening: boolean;
};

/** The steps are the rows of one reorderable list. The other fields are its header and footer. */
export function ChangeFormBody({ focus, isOpening }: Props): ReactElement {
  const { openGroup, toggleGroup, activeStepInput, setActiveStepInput } = focus;
  const { stored, editForm } = useChangeForm();
  const gutter = useGutter();
  const positions = useWatch({ compute: listStepPositions });
  const hasGroups = positions.some((position) => !position.startsGroup);
  const header = (
    <Column style={styles.header}>
      <ClearableMarks />
      {stored ? <ChangeSummary openGroup={openGroup} onToggle={toggleGroup} /> : <NewChangeFields />}
      <SectionHeading>{hasGroups ? 'Steps · those in one box happen together' : 'Steps'}</SectionHeading>
    </Column>
  );
  // The list's gestures and animated rows cost as much as the rest of the screen, so the summary is painted first.
  if (isOpening && stored)
    return <View style={[styles.firstFrame, { paddingHorizontal: gutter }]}>{header}</View>;
  return (
    <ReorderList
      data={positions}
      keyExtractor={(position) => position.stepId}
      initialNumToRender={INITIAL_STEP_COUNT}
      onReorder={({ from, to }) => editForm(moveStep(from, to))}
      renderItem={({ item, index }) => (
        <StepRow
          {...item}
          index={index}
          isLast={index === positions.length - 1}
          activeInput={activeStepInput?.stepId === item.stepId ? activeStepInput : null}
          onActivate={setActiveStepInput}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Notice tone="warning" text="No steps" />}
      ListFooterComponent={
        <AfterFirstPaint>
          <Column style={styles.footer}>
            <AddStepControls onActivate={setActiveStepInput} />
            <FormTextField name="notes" label={CHANGE_FIELDS.notes.label} multiline />
          </Column>
        </AfterFirstPaint>
      }
    />
  );
}

const styles = StyleSheet.create({
  firstFrame: { flex: 1, overflow: 'hidden' },
  header: { paddingVertical: SPACE.xs },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
