import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useConfirmNewProblems } from '../../components/useConfirmNewProblems';
import type { Edit } from '../../edits/edit';
import { parseWalkText, setWalk, walkFormSchema } from '../../edits/walkEdits';
import { NOT_TIMED } from '../../format/showClock';
import { listAreaPairs, type AreaPair } from '../../schedule/recordUsage';
import { selectProduction } from '../../store/selectors';
import { useAppSelector } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';
import { describeAreaPair } from './setupItems';

/** `initialIndex` is an index into the result of `listAreaPairs`. */
type Props = { initialIndex: number; onClose: () => void };

function createFormValues({ durationSec }: AreaPair): { durationText: string } {
  return { durationText: String(durationSec ?? '') };
}

export function WalkDialog({ initialIndex, onClose }: Props): ReactElement {
  const production = useAppSelector(selectProduction);
  const commitEdit = useCommitEdit();
  const confirmNewProblems = useConfirmNewProblems();
  const [pairs] = useState(() => listAreaPairs(production));
  const [index, setIndex] = useState(initialIndex);
  const form = useForm({
    defaultValues: createFormValues(pairs[initialIndex]),
    resolver: valibotResolver(walkFormSchema),
  });
  const title = describeAreaPair(production, pairs[index]);

  async function saveWalk(durationText: string): Promise<boolean> {
    const edit: Edit = (current) => setWalk(current, pairs[index].areaIds, parseWalkText(durationText));
    return (
      (await confirmNewProblems(edit, 'Save anyway')) &&
      commitEdit(`Timed the walk from ${title}`, edit) !== null
    );
  }

  const saveAndClose = form.handleSubmit(async ({ durationText }) => {
    if (await saveWalk(durationText)) onClose();
  });

  const saveAndContinue = form.handleSubmit(async ({ durationText }) => {
    if (!(await saveWalk(durationText))) return;
    setIndex(index + 1);
    form.reset(createFormValues(pairs[index + 1]));
  });

  return (
    <FormDialog
      title={title}
      form={form}
      onCancel={onClose}
      buttons={
        <>
          {index < pairs.length - 1 && (
            <Button grows label="Save and next" onPress={() => saveAndContinue()} />
          )}
          <Button grows variant="primary" label="Save" onPress={() => saveAndClose()} />
        </>
      }
    >
      <FormTextField
        key={index}
        name="durationText"
        label="Seconds to walk"
        placeholder={NOT_TIMED}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => saveAndClose()}
      />
    </FormDialog>
  );
}
