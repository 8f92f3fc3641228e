import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { LiveTotals } from './LiveTotals';
import type { EditorCommands } from './useEditorCommands';

/** Below this window height per unit of font scale, the buttons and the keyboard leave no room for a field. */
const MIN_HEIGHT_FOR_BUTTONS = 660;

export function EditorFooter({
  commands,
  isApproved,
}: {
  commands: EditorCommands;
  isApproved: boolean;
}): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasButtons = !useIsKeyboardVisible() || height / fontScale >= MIN_HEIGHT_FOR_BUTTONS;
  return (
    <Footer>
      <LiveTotals />
      {hasButtons && (
        <ButtonRow>
          {isApproved ? (
            <Button grows label="Return to draft" onPress={commands.returnToDraft} />
          ) : (
            <Button grows label="Approve" onPress={commands.saveAndApprove} />
          )}
          <Button grows label="Save and next" onPress={commands.saveAndOpenNext} />
          <Button variant="primary" label="Save" onPress={commands.saveAndClose} style={{ flexGrow: 4 }} />
        </ButtonRow>
      )}
    </Footer>
  );
}
