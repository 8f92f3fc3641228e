import { memo, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { REJECTED_EDIT_TITLE } from '../../commands/useCommitEdit';
import { toStepFormValues, type ChangeFormValues } from '../../edits/forms';
import { LIMIT_MESSAGES, MAX_STEP_COUNT } from '../../production/limits';
import type { Production, Step } from '../../production/schema';
import { useReorderGesture } from '../../ui/DragHandle';
import { FormTextField } from '../../ui/FormTextField';
import { Column, useGutter } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';
import { useRevealFocusedInput } from '../../ui/useRevealFocusedInput';
import { AddStepControls } from './AddStepControls';
import { AssignmentFields } from './AssignmentFields';
import { CueFields } from './CueFields';
import { StepRow } from './StepRow';

/** The steps are the rows of one reorderable list. The other fields are its header and footer. */
export const ChangeFormBody = memo(function ChangeFormBody({
  production,
  isNew,
}: {
  production: Production;
  isNew: boolean;
}): ReactElement {
  const dialogs = useDialogs();
  const { fields, append, move, remove } = useFieldArray<ChangeFormValues, 'steps', 'key'>({
    name: 'steps',
    keyName: 'key',
  });
  /** The step added last. While it is blank its row takes focus, and while it is untimed it shows suggestions. */
  const [newStepId, setNewStepId] = useState<string>();

  // The steps and notes start below the fold, so they mount after the rest has been painted.
  const isFirstPaintDone = useDeferredValue(true, false);

  const listRef = useRef<FlatList<(typeof fields)[number]>>(null);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const viewportProps = useRevealFocusedInput((distance) =>
    listRef.current?.scrollToOffset({ offset: scrollOffset.get() + distance }),
  );

  function addSteps(steps: Step[]): void {
    if (fields.length + steps.length > MAX_STEP_COUNT) {
      void dialogs.alert(REJECTED_EDIT_TITLE, LIMIT_MESSAGES.stepCount);
      return;
    }
    append(steps.map(toStepFormValues), { shouldFocus: false });
    setNewStepId(steps[0].id);
  }

  return (
    <View {...viewportProps} style={styles.viewport}>
      <ReorderableList
        ref={listRef}
        data={isFirstPaintDone ? fields : []}
        keyExtractor={(field) => field.key}
        panGesture={useReorderGesture()}
        initialNumToRender={MAX_STEP_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: useGutter() }}
        onScroll={trackScroll}
        onReorder={({ from, to }) => move(from, to)}
        renderItem={({ item, index }) => (
          <StepRow
            production={production}
            index={index}
            isLast={index === fields.length - 1}
            isNew={item.id === newStepId}
            onMove={move}
            onRemove={remove}
          />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <CueFields isNew={isNew} />
            <AssignmentFields production={production} isNew={isNew} />
            <Text variant="label" color="muted">
              Steps
            </Text>
          </Column>
        }
        ListFooterComponent={
          !isFirstPaintDone ? undefined : (
            <Column gap="md" style={styles.footer}>
              {fields.length === 0 && <Notice tone="warning" text="No steps" />}
              <AddStepControls production={production} onAdd={addSteps} />
              <FormTextField name="notes" label="Notes" multiline />
            </Column>
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  header: { paddingTop: SPACE.xs },
  footer: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
