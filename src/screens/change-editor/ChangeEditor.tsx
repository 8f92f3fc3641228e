import type { ReactElement, Ref } from 'react';
import { useIsAfterFirstPaint } from '../../ui/AfterFirstPaint';
import { ChangeFormBody } from './ChangeFormBody';
import { ChangeFormProvider } from './ChangeFormProvider';
import { EditorFooter } from './EditorFooter';
import { EditorFrame } from './EditorFrame';
import type { EditorTarget } from './editorTarget';
import { UnsavedChangesGuard, type EditorGuard } from './UnsavedChangesGuard';
import { useEditorCommands, type EditorHost } from './useEditorCommands';
import { useEditorFocus } from './useEditorFocus';

type Props = EditorHost & { target: EditorTarget; guardRef?: Ref<EditorGuard> };

function EditorContent({
  target,
  guardRef,
  isOpening,
  ...host
}: Props & { isOpening: boolean }): ReactElement {
  const focus = useEditorFocus(target.openGroup ?? null);
  const commands = useEditorCommands(host, focus);
  return (
    <EditorFrame isPane={host.isPane} commands={commands} onClose={host.onClose}>
      <UnsavedChangesGuard ref={guardRef} changeId={target.changeId} isClosing={commands.isClosing} />
      <ChangeFormBody focus={focus} isOpening={isOpening} />
      <EditorFooter isPane={host.isPane} commands={commands} />
    </EditorFrame>
  );
}

/** Edits one change, as a screen or as a pane beside the list. */
export function ChangeEditor(props: Props): ReactElement {
  const isOpening = !useIsAfterFirstPaint();
  return (
    <ChangeFormProvider key={props.target.changeId} target={props.target} onDeleted={props.onClose}>
      <EditorContent {...props} isOpening={isOpening} />
    </ChangeFormProvider>
  );
}
