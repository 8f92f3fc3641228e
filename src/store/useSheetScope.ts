import { getSheetScope, type SheetScope } from '../paperwork/sheetScope';
import type { Production } from '../production/schema';
import { useAppSelector } from './storeHooks';

/** Returns what the Run Sheet's stored filter selects. */
export function useSheetScope(production: Production): SheetScope {
  const filter = useAppSelector((state) => state.openProduction.workspace.sheetFilter);
  return getSheetScope(production, filter);
}
