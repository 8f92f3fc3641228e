import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, ButtonRow } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ActionBar, Footer } from '../../ui/Footer';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACE } from '../../ui/theme';
import { FormStatusContext, useChangeForm } from './formContext';
import { LiveTotals } from './LiveTotals';
import type { EditorCommands } from './useEditorCommands';

/** Below this window height per unit of font scale, the buttons and the keyboard leave no room for a field. */
const MIN_TALL_HEIGHT = 660;

export function EditorFooter({
  isPane,
  commands,
}: {
  isPane: boolean;
  commands: EditorCommands;
}): ReactElement {
  const { stored } = useChangeForm();
  const { revertsApproval } = useContext(FormStatusContext);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTall = height / fontScale >= MIN_TALL_HEIGHT;
  const hasButtons = isTall || !isKeyboardVisible;
  const Container = isPane ? ActionBar : Footer;
  return (
    <Container>
      <LiveTotals hasRoomForLanes={!isKeyboardVisible} isLarge={isTall} />
      {hasButtons && revertsApproval && (
        <Row wraps spreads gap="none" style={styles.reapproval}>
          <Text role="status" variant="caption" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Saving makes this a draft.
          </Text>
          <Chip icon="checkmark" label="Save and approve" onPress={commands.saveAndApprove} />
        </Row>
      )}
      {hasButtons && (
        <ButtonRow>
          {stored?.status === 'approved' ? (
            <Button grows label="Return to draft" onPress={commands.returnToDraft} />
          ) : (
            <Button grows label="Approve" onPress={commands.saveAndApprove} />
          )}
          <Button grows label="Save and next" onPress={commands.saveAndOpenNext} />
          <Button variant="primary" label="Save" onPress={commands.saveAndFinish} style={styles.save} />
        </ButtonRow>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({ reapproval: { marginVertical: -SPACE.xs }, save: { flexGrow: 4 } });
