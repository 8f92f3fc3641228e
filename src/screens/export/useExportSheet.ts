import { useState } from 'react';
import { advanceLog } from '../../paperwork/revisions/advanceLog';
import type { RevisionLog } from '../../paperwork/revisions/revisionLog';
import { buildSheet, type Sheet } from '../../paperwork/sheet';
import { getSheetScope } from '../../paperwork/sheetScope';
import type { Production } from '../../production/schema';
import { useAppSelector } from '../../store/storeHooks';
import { useServices } from '../../store/useServices';
import type { ExportSettings } from './exportSettings';

/** `log` is null until a PDF has been exported. */
type ExportSheet = { sheet: Sheet; log: RevisionLog | null };

/** Returns the sheet that `settings` describe, marked as the next export would be. */
export function useExportSheet(production: Production, settings: ExportSettings): ExportSheet {
  const storedLog = useAppSelector((state) => state.openProduction.workspace.revisionLog);
  const { getNowMs } = useServices();
  const [openedAt] = useState(() => new Date(getNowMs()));
  const { format, pdfType, filter, hasFullSteps, isChangedOnly } = settings;
  const scope = getSheetScope(production, filter);
  const log = storedLog && advanceLog(storedLog, production);
  const sheet =
    format === 'pdf'
      ? buildSheet(production, scope, pdfType, openedAt, { log, hasFullSteps, isChangedOnly })
      : buildSheet(production, scope, 'run', openedAt);
  return { sheet, log };
}
