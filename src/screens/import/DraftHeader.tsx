import type { ReactElement } from 'react';
import { SelectField } from '../../components/SelectField';
import { openProduction } from '../../store/libraryThunks';
import { selectLibraryEntries } from '../../store/selectors';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useDialogs } from '../../ui/useDialogs';
import type { DraftProps } from './useImportDraft';
import { findTitleError } from './useSaveImport';

const NEW_PRODUCTION_OPTION = { id: 'new', label: 'A new production' };

type Props = DraftProps & { canChooseTarget: boolean; onRestart: () => void };

/** Where the changes come from and where they go. */
export function DraftHeader({ draft, commands, canChooseTarget, onRestart }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const entries = useAppSelector(selectLibraryEntries);
  const targetOptions = entries.flatMap(({ id, summary, failure }) =>
    summary && !failure ? { id, label: summary.title } : [],
  );

  async function chooseTarget(id: string): Promise<void> {
    if (id === NEW_PRODUCTION_OPTION.id) return commands.setTarget(null);
    const production = await dispatch(openProduction(id));
    if (production) commands.setTarget(production);
    else await dialogs.alert('Could not open that production', 'The Productions list says why.');
  }

  return (
    <Column>
      <Row wraps spreads>
        <Text variant="strong">{draft.source.fileName || 'Your sheet'}</Text>
        <Button variant="plain" label="Start again" onPress={onRestart} />
      </Row>
      {canChooseTarget && targetOptions.length > 0 && (
        <SelectField
          label="Import into"
          options={[NEW_PRODUCTION_OPTION, ...targetOptions]}
          value={draft.target?.id ?? NEW_PRODUCTION_OPTION.id}
          onChange={chooseTarget}
        />
      )}
      {!draft.target && (
        <TextField
          label="Title"
          value={draft.title}
          onChangeText={commands.setTitle}
          error={findTitleError(draft)}
        />
      )}
    </Column>
  );
}
