import { useState, type ReactElement } from 'react';
import type { TimeInput } from '../../spreadsheet/import/importLog';
import { Button } from '../../ui/Button';
import { ClockField } from '../../ui/ClockField';
import { Dialog } from '../../ui/Dialog';
import { ScrollArea } from '../../ui/ScrollArea';

type Props = { input: TimeInput; onClose: (seconds?: number) => void };

export function TimeAnswerDialog({ input, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitTime(): void {
    const seconds = input.parse(text);
    if (seconds === null) setError(`Use a time such as ${input.example}`);
    else onClose(seconds);
  }

  return (
    <Dialog
      title="Another time"
      onDismiss={() => onClose()}
      buttons={
        <>
          <Button grows label="Cancel" onPress={() => onClose()} />
          <Button grows variant="primary" label="Use this time" onPress={submitTime} />
        </>
      }
    >
      <ScrollArea isInDialog>
        <ClockField
          autoFocus
          label={input.label}
          placeholder={input.example}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitTime}
          error={error}
        />
      </ScrollArea>
    </Dialog>
  );
}
