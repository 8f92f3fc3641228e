import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../ui/Button';
import { useIsWide } from '../../ui/SplitView';
import { useDialogs } from '../../ui/useDialogs';
import { useNewProductionCommands } from './useNewProductionCommands';

/** A tablet has room for a button for each source. A phone lists them in a menu. */
export function NewProductionButtons(): ReactElement {
  const dialogs = useDialogs();
  const isWide = useIsWide();
  const { createBlank, sources } = useNewProductionCommands();
  return (
    <ButtonRow>
      {isWide ? (
        sources.map(({ label, icon, onSelect }) => (
          <Button key={label} grows icon={icon} label={label} onPress={onSelect} />
        ))
      ) : (
        <Button
          grows
          icon="download-outline"
          label="Import"
          onPress={() => dialogs.showMenu('Bring in a show', sources)}
        />
      )}
      <Button grows variant="primary" icon="add" label="Create" onPress={createBlank} />
    </ButtonRow>
  );
}
