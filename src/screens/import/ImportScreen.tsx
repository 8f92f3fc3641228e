import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../commands/routes';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/storeHooks';
import { ImportPreview } from './ImportPreview';
import { SourcePicker, type ImportSource } from './SourcePicker';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const openProduction = useAppSelector((state) => state.openProduction.present);
  // Held in state so that the preview is not recomputed against the result while the screen closes.
  const [target] = useState(route.params.target === 'open' ? openProduction : null);
  const [source, setSource] = useState<ImportSource | null>(null);
  return (
    <Screen title="Import a spreadsheet" subtitle={target ? `Into ${target.title}` : 'As a new production'}>
      {source ? (
        <ImportPreview source={source} target={target} onRestart={() => setSource(null)} />
      ) : (
        <SourcePicker onRead={setSource} />
      )}
    </Screen>
  );
}
