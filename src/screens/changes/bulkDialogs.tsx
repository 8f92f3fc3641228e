import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { ListNotice } from '../../components/ListNotice';
import { SuggestionChips } from '../../components/SuggestionChips';
import { hasSeveralSteps } from '../../edits/bulkEdits';
import { timeTextSchemas, trimmedText } from '../../edits/forms';
import { formatCount } from '../../format/text';
import { CHANGE_FIELDS } from '../../production/changeFields';
import { getChangeName } from '../../production/changeNames';
import { fieldSchemas } from '../../production/fieldSchemas';
import type { Production, QuickChange } from '../../production/schema';
import { listSections } from '../../schedule/suggestions';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';

type Props<Value> = {
  production: Production;
  changes: readonly QuickChange[];
  onClose: (value?: Value) => void;
};

const sectionSchema = v.object({ section: v.pipe(trimmedText, fieldSchemas.section) });
const timeNeededSchema = v.object({ durationSec: timeTextSchemas.durationSec });

export function SectionDialog({ production, changes, onClose }: Props<string>): ReactElement {
  const form = useForm({ defaultValues: { section: '' }, resolver: valibotResolver(sectionSchema) });
  const submitForm = form.handleSubmit(({ section }) => onClose(section));
  return (
    <FormDialog
      title={`Section for ${formatCount(changes.length, 'change')}`}
      form={form}
      onCancel={onClose}
      buttons={<Button grows variant="primary" label="Set" onPress={() => submitForm()} />}
    >
      <FormTextField
        name="section"
        label={CHANGE_FIELDS.section.label}
        placeholder="Leave empty for none"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SuggestionChips verb="Use" items={listSections(production)} formatItem={String} onSelect={onClose} />
    </FormDialog>
  );
}

export function TimeNeededDialog({ production, changes, onClose }: Props<number>): ReactElement {
  const form = useForm({
    defaultValues: { durationSec: '' },
    resolver: valibotResolver(timeNeededSchema, undefined, { raw: true }),
  });
  const submitForm = form.handleSubmit(({ durationSec }) => onClose(Number(durationSec)));
  const skipped = changes.filter(hasSeveralSteps);
  const hasTargets = skipped.length < changes.length;
  return (
    <FormDialog
      title="Time needed"
      form={form}
      onCancel={onClose}
      buttons={
        <Button grows variant="primary" label="Set" disabled={!hasTargets} onPress={() => submitForm()} />
      }
    >
      {hasTargets && (
        <>
          <FormTextField
            name="durationSec"
            label="Seconds"
            inputMode="numeric"
            autoFocus
            onSubmitEditing={() => submitForm()}
          />
          <Text color="muted">
            A change with no steps gets one step this long. A single step keeps its words.
          </Text>
        </>
      )}
      <ListNotice
        tone="neutral"
        title={`${formatCount(skipped.length, 'change has', 'changes have')} several steps and will be left alone`}
        items={skipped}
        describeItem={(change) => getChangeName(production, change)}
      />
    </FormDialog>
  );
}
