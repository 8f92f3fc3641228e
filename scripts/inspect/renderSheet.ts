import { approveChanges } from '../../src/edits/approval';
import { buildSheet, SHEET_TYPES } from '../../src/paperwork/sheet';
import { renderSheetHtml } from '../../src/paperwork/sheetHtml';
import { findSizeError } from '../../src/paperwork/sheetLimits';
import { getSheetScope } from '../../src/paperwork/sheetScope';
import { listApprovableDrafts } from '../../src/production/completeness';
import type { Production } from '../../src/production/schema';
import { scriptContext } from '../importProduction';

export function renderSheet(production: Production, sheetName: string): string {
  const type = SHEET_TYPES.find((candidate) => candidate === sheetName);
  if (!type) throw new Error(`--sheet: "${sheetName}" is not one of ${SHEET_TYPES.join(', ')}`);
  const approved = approveChanges(production, listApprovableDrafts(production.changes), scriptContext);
  const sheet = buildSheet(approved, getSheetScope(approved, null), type, new Date());
  const sizeError = findSizeError(sheet);
  if (sizeError) throw new Error(sizeError);
  return renderSheetHtml(sheet, { paper: 'A4', hasCssMargins: true });
}
