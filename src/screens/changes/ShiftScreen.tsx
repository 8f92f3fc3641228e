import { useDeferredValue, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { useCommitEdit } from '../../commands/useCommitEdit';
import { useOfferReapproval } from '../../commands/useOfferReapproval';
import { Screen } from '../../components/Screen';
import { previewEdit } from '../../edits/edit';
import { createShiftForm, parseShiftForm } from '../../edits/shiftForm';
import { countShiftedChanges, createShiftEdit, describeShift } from '../../edits/shiftOutcome';
import { formatCount } from '../../format/text';
import { useProduction } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { ScrollArea } from '../../ui/ScrollArea';
import { ShiftFields } from './shift/ShiftFields';
import { ShiftPreview } from './shift/ShiftPreview';

export function ShiftScreen({ navigation, route }: ScreenProps<'Shift'>): ReactElement {
  const production = useProduction();
  const commitEdit = useCommitEdit();
  const offerReapproval = useOfferReapproval();
  const [values, setValues] = useState(() => createShiftForm(production, route.params.changeIds));
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const previewValues = useDeferredValue(values);
  const previewShift = parseShiftForm(production, previewValues).shift;
  const preview = previewShift && previewEdit(production, createShiftEdit(previewShift, deletedIds));
  const changeCount = preview?.ok ? countShiftedChanges(production, preview.value) : 0;

  async function applyShift(): Promise<void> {
    setIsSubmitted(true);
    const { shift } = parseShiftForm(production, values);
    if (!shift) return;
    const edit = await offerReapproval(createShiftEdit(shift, deletedIds));
    // The screen has lost focus if an earlier press, which the tap guard did not see, has applied the shift.
    if (!edit || !navigation.isFocused()) return;
    if (commitEdit(describeShift(production, shift), edit, { hasToast: true })) navigation.goBack();
  }

  return (
    <Screen
      title="Shift times"
      subtitle={values.selectedIds ? 'Move the selected changes' : 'For a scene that is cut or added'}
    >
      <ScrollArea>
        <ShiftFields
          production={production}
          values={values}
          isSubmitted={isSubmitted}
          onChange={(changed) => setValues((current) => ({ ...current, ...changed }))}
        />
        {preview?.ok === false && <Notice tone="danger" text={preview.message} isAlert />}
        {previewShift && preview?.ok && (
          <ShiftPreview
            shift={previewShift}
            previous={production}
            next={preview.value}
            deletedIds={deletedIds}
            onChangeDeletedIds={setDeletedIds}
          />
        )}
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label={changeCount > 0 ? `Shift ${formatCount(changeCount, 'change')}` : 'Shift'}
          disabled={preview !== null && changeCount === 0}
          onPress={applyShift}
        />
      </Footer>
    </Screen>
  );
}
