import type { Production, QuickChange } from '../../production/schema';
import { EVERYONE_KEY } from '../paperworkState';
import { describeCounts, type SheetScope } from '../sheetScope';
import type { SheetType } from '../sheetTypes';
import { listPresetParts } from './presetParts';
import { groupChangeRows, type PartContent } from './sheetRows';
import { buildTrackPart, listTrackParts } from './trackParts';

function buildCueOrderPart(
  production: Production,
  scope: SheetScope,
  changes: readonly QuickChange[],
): PartContent {
  return {
    listKey: scope.filter?.id ?? EVERYONE_KEY,
    heading: '',
    subheading: describeCounts(scope),
    readerId: null,
    groups: groupChangeRows(production, changes),
  };
}

/** Lists the content of a sheet. A part may have no rows. */
export function listParts(production: Production, scope: SheetScope, type: SheetType): PartContent[] {
  switch (type) {
    case 'run':
      return [buildCueOrderPart(production, scope, scope.approved)];
    case 'plot':
      return [buildCueOrderPart(production, scope, scope.changes)];
    case 'cards':
      return [
        scope.filter
          ? buildTrackPart(production, scope.filter)
          : buildCueOrderPart(production, scope, scope.changes),
      ];
    case 'tracks':
      return listTrackParts(production, scope, 'dresser');
    case 'performers':
      return listTrackParts(production, scope, 'performer');
    case 'stations':
      return listTrackParts(production, scope, 'station');
    case 'presets':
      return listPresetParts(production, scope);
  }
}
