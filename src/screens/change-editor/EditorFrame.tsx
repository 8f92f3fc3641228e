import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../components/changeParts';
import { Screen } from '../../components/Screen';
import { getChangeName } from '../../production/changeNames';
import { IconButton } from '../../ui/Button';
import { confirmDiscard } from '../../ui/FormDialog';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { useDialogs } from '../../ui/useDialogs';
import { FormStatusContext, useChangeForm } from './formContext';
import type { EditorCommands } from './useEditorCommands';

type Props = { isPane: boolean; commands: EditorCommands; onClose: () => void; children: ReactNode };

/** The title, status and header actions of the editor. */
export function EditorFrame({ isPane, commands, onClose, children }: Props): ReactElement {
  const dialogs = useDialogs();
  const { production, stored } = useChangeForm();
  const { hasUnsavedEdits, revertsApproval } = useContext(FormStatusContext);
  const title = stored ? getChangeName(production, stored) : 'New change';
  const status = revertsApproval ? 'Draft once saved' : stored && STATUS_LABELS[stored.status];
  const actions = (
    <>
      <IconButton label="Rehearse" icon="stopwatch-outline" onPress={commands.rehearseChange} />
      <IconButton label="Copy change" icon="copy-outline" onPress={commands.showCopyMenu} />
      {stored && <IconButton label="Delete" icon="trash-outline" onPress={commands.deleteChange} />}
    </>
  );

  async function closePane(): Promise<void> {
    if (!hasUnsavedEdits || (await confirmDiscard(dialogs))) onClose();
  }

  if (!isPane) {
    return (
      <Screen title={title} subtitle={status} actions={actions}>
        {children}
      </Screen>
    );
  }
  return (
    <Column grows gap="none">
      <Row gap="none" style={styles.header}>
        <IconButton label="Close editor" icon="close" onPress={closePane} />
        <Column grows gap="none">
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          {status && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {status}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs } });
