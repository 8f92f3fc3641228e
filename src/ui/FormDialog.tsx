import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ScrollArea } from './ScrollArea';
import { useDialogs, type Dialogs } from './useDialogs';

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirm({
    title: 'Discard unsaved changes?',
    confirmLabel: 'Discard',
    variant: 'danger',
    dismissLabel: 'Keep editing',
  });
}

type Props<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  buttons: ReactNode;
  onCancel: () => void;
  children: ReactNode;
};

/** A dialog around a form. Dismissing it other than by Cancel asks before typed text is lost. */
export function FormDialog<Values extends FieldValues>({
  title,
  form,
  buttons,
  onCancel,
  children,
}: Props<Values>): ReactElement {
  const dialogs = useDialogs();
  const { isDirty } = form.formState;

  async function dismissDialog(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) onCancel();
  }

  return (
    <FormProvider {...form}>
      <Dialog
        title={title}
        onDismiss={dismissDialog}
        buttons={
          <>
            <Button grows label="Cancel" onPress={() => onCancel()} />
            {buttons}
          </>
        }
      >
        <ScrollArea isInDialog>{children}</ScrollArea>
      </Dialog>
    </FormProvider>
  );
}
