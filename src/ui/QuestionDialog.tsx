import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { DialogList } from './DialogList';
import { Column } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

/** `listLines` is called only for the details that scroll into view. */
export type QuestionDetail = { heading: string; listLines: () => string[] };
export type Answer<Value> = { label: string; value: Value; variant?: ButtonVariant };
export type Question<Value> = {
  title: string;
  message?: string;
  details?: QuestionDetail[];
  answers: Answer<Value>[];
  dismissLabel?: string;
};

export function QuestionDialog<Value>({
  title,
  message,
  details = [],
  answers,
  dismissLabel = 'Cancel',
  onClose,
}: Question<Value> & { onClose: (value?: Value) => void }): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button grows label={dismissLabel} onPress={() => onClose()} />
          {answers.map(({ label, value, variant = 'primary' }) => (
            <Button key={label} grows variant={variant} label={label} onPress={() => onClose(value)} />
          ))}
        </>
      }
    >
      <DialogList
        data={details}
        ListHeaderComponent={message ? <Text>{message}</Text> : undefined}
        renderItem={({ item }) => (
          <Column gap="xs" style={styles.detail}>
            <Text variant="strong">{item.heading}</Text>
            {item.listLines().map((line, index) => (
              <Text key={index} color="muted">
                • {line}
              </Text>
            ))}
          </Column>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ detail: { paddingTop: SPACE.md } });
