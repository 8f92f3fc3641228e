import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { ALL_CHANGES } from '../../schedule/changeFilters';
import { ChangeEditor } from './ChangeEditor';
import type { EditorTarget } from './editorTarget';

export function ChangeEditorScreen({ route, navigation }: ScreenProps<'ChangeEditor'>): ReactElement {
  const { changeId, criteria = ALL_CHANGES } = route.params;
  const [target, setTarget] = useState<EditorTarget>({ changeId });

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ChangeEditor
      target={target}
      criteria={criteria}
      isPane={false}
      onOpen={setTarget}
      onClose={closeScreen}
    />
  );
}
