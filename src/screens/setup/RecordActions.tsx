import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, ButtonRow } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';

export type RecordAction = { label: string; icon: IconName; run: () => unknown };

type Props = { actions: readonly RecordAction[]; isDisabled?: boolean; onBeforeRun?: () => void };

export function RecordActions({ actions, isDisabled, onBeforeRun }: Props): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map(({ label, icon, run }) => (
        <Button
          key={label}
          variant="plain"
          label={label}
          icon={icon}
          disabled={isDisabled}
          onPress={() => {
            onBeforeRun?.();
            run();
          }}
        />
      ))}
    </ButtonRow>
  );
}

/** An action closes the enclosing form, so it is disabled while the form has unsaved text. */
export function FormRecordActions(props: Props): ReactElement {
  const { isDirty } = useFormState();
  return <RecordActions {...props} isDisabled={isDirty} />;
}
