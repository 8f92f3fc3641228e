import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, type Resolver } from 'react-hook-form';
import type { RootParams, ScreenProps } from '../../commands/routes';
import { STATUS_LABELS } from '../../components/changeParts';
import { Screen } from '../../components/Screen';
import { createBlankChange } from '../../edits/changes';
import { copyChangeFields } from '../../edits/copying';
import { getChangeFormSchema, toChangeFormValues, type ChangeFormValues } from '../../edits/forms';
import { findChange } from '../../production/records';
import type { ChangeFields } from '../../production/schema';
import { useProduction } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import { IconButton } from '../../ui/Button';
import { ChangeFormBody } from './ChangeFormBody';
import { EditorFooter } from './EditorFooter';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useEditorCommands } from './useEditorCommands';

const resolveForm: Resolver<ChangeFormValues, unknown, ChangeFields> = (values, context, options) =>
  valibotResolver<ChangeFormValues, unknown, ChangeFields>(getChangeFormSchema(values))(
    values,
    context,
    options,
  );

function ChangeEditor({ changeId, sourceId }: RootParams['ChangeEditor']): ReactElement {
  const production = useProduction();
  const { createId } = useServices();
  const stored = findChange(production, changeId);
  const [defaultValues] = useState((): ChangeFormValues => {
    if (stored) return toChangeFormValues(stored);
    const source = findChange(production, sourceId);
    if (source)
      return toChangeFormValues({ ...copyChangeFields(production, source, createId), id: changeId });
    return { ...toChangeFormValues(createBlankChange(production, changeId)), isUntimed: false };
  });
  const form = useForm({ defaultValues, resolver: resolveForm });
  // `formState` changes identity on every form event, which would re-render each field. Fields subscribe themselves.
  const [formContext] = useState({ ...form });
  const commands = useEditorCommands(form, production, stored);

  // The stored change is replaced by a save that stays on this screen, and by "Use these times".
  const shownChangeRef = useRef(stored);
  useEffect(() => {
    if (!stored || stored === shownChangeRef.current || commands.isClosing()) return;
    shownChangeRef.current = stored;
    form.reset(toChangeFormValues(stored), { keepFieldsRef: true });
  });

  return (
    <FormProvider {...formContext}>
      <UnsavedChangesGuard isClosing={commands.isClosing} />
      <Screen
        title={stored?.cueLabel ?? 'New change'}
        subtitle={stored && STATUS_LABELS[stored.status]}
        actions={
          <>
            <IconButton label="Rehearse" icon="stopwatch-outline" onPress={commands.rehearseChange} />
            <IconButton label="Copy change" icon="copy-outline" onPress={commands.showCopyMenu} />
            {stored && <IconButton label="Delete" icon="trash-outline" onPress={commands.deleteChange} />}
          </>
        }
      >
        <ChangeFormBody production={production} isNew={!stored} />
        <EditorFooter commands={commands} isApproved={stored?.status === 'approved'} />
      </Screen>
    </FormProvider>
  );
}

export function ChangeEditorScreen({ route }: ScreenProps<'ChangeEditor'>): ReactElement {
  return <ChangeEditor key={route.params.changeId} {...route.params} />;
}
