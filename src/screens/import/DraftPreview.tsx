import { useState, type ReactElement, type ReactNode } from 'react';
import { formatCount } from '../../format/text';
import { countFindings, type ImportPreview } from '../../spreadsheet/import/importPreview';
import { Button, ButtonRow } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Notice } from '../../ui/Notice';
import { useDialogs } from '../../ui/useDialogs';
import { ChartPanes } from './ChartPanes';
import { PlotPanes } from './PlotPanes';
import { UpdatePreview } from './update/UpdatePreview';
import type { DraftProps } from './useImportDraft';
import { findTitleError, useSaveImport } from './useSaveImport';

/** `review` and `add` both show how the sheet was read, and differ in their main action. */
type Mode = 'update' | 'review' | 'add';
type Props = DraftProps & { header: ReactNode; onDone: () => void };

/** An update opens at once, unless there is something to check first. */
function getInitialMode(preview: ImportPreview): Mode {
  if (!preview.updatePlan?.isLikelyRevision) return 'add';
  return countFindings(preview) === 0 ? 'update' : 'review';
}

export function DraftPreview({ draft, commands, header, onDone }: Props): ReactElement {
  const { preview, target } = draft;
  const { updatePlan, chartReading } = preview;
  const dialogs = useDialogs();
  const saveImport = useSaveImport();
  const [mode, setMode] = useState(getInitialMode(preview));

  if (mode === 'update' && target && updatePlan)
    return (
      <UpdatePreview
        production={target}
        plan={updatePlan}
        header={header}
        onAddInstead={() => setMode('add')}
        onDone={onDone}
      />
    );

  function importChanges(): Promise<void> {
    return dialogs.runWithProgress('Importing…', () => {
      if (saveImport(draft)) onDone();
    });
  }

  const fullHeader = (
    <>
      {header}
      {updatePlan && (
        <Notice
          tone="warning"
          text={`This production already has ${updatePlan.matchCount} of these changes. Importing adds them a second time; an update does not.`}
        />
      )}
    </>
  );
  const isUpdateMain = updatePlan !== null && mode === 'review';
  return (
    <>
      {chartReading ? (
        <ChartPanes draft={draft} commands={commands} reading={chartReading} header={fullHeader} />
      ) : (
        <PlotPanes draft={draft} commands={commands} header={fullHeader} />
      )}
      <Footer>
        <ButtonRow>
          <Button
            grows
            variant={isUpdateMain ? 'secondary' : 'primary'}
            label={`Import ${formatCount(preview.content.changes.length, 'change')}`}
            disabled={preview.blocker !== null || findTitleError(draft) !== undefined}
            onPress={importChanges}
          />
          {updatePlan && (
            <Button
              grows
              variant={isUpdateMain ? 'primary' : 'secondary'}
              label="Review the update"
              onPress={() => setMode('update')}
            />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}
