import { omit } from 'es-toolkit/object';
import { EVERYONE_KEY } from '../../paperwork/paperworkState';
import type { SheetFilter } from '../../paperwork/sheetScope';
import { buildTrack, type Track } from '../../paperwork/tracks/track';
import { createWingsPosition, findWingsIndex } from '../../paperwork/tracks/wingsPosition';
import type { Production } from '../../production/schema';
import { workspaceUpdated } from '../../store/openProductionSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

type WingsTrack = { track: Track; index: number; goToIndex: (index: number) => void };

/** Returns the track that `filter` selects, with its own stored position. */
export function useWingsTrack(production: Production, filter: SheetFilter): WingsTrack {
  const dispatch = useAppDispatch();
  const positions = useAppSelector((state) => state.openProduction.workspace.wingsPositions);
  const trackKey = filter?.id ?? EVERYONE_KEY;
  const type = filter?.type ?? 'dresser';
  const track = buildTrack(production, filter);
  const changes = track.stops.map((stop) => stop.change);

  /** The top of a track is stored as no position, so that a change added before the first is not skipped. */
  function goToIndex(index: number): void {
    const wingsPositions =
      index === 0
        ? omit(positions, [trackKey])
        : { ...positions, [trackKey]: createWingsPosition(production, changes[index], type) };
    dispatch(workspaceUpdated({ wingsPositions }));
  }

  return { track, index: findWingsIndex(production, changes, positions[trackKey], type), goToIndex };
}
