export type SheetType = 'run' | 'plot' | 'tracks' | 'performers' | 'stations' | 'cards' | 'presets';

/** The sheets that have a part for each dresser, performer or station. */
export const TRACK_SHEET_TYPES: readonly SheetType[] = ['tracks', 'performers', 'stations'];

/** The sheets that print each change as a block with all its steps. The others print rows. */
export const BLOCK_SHEET_TYPES: readonly SheetType[] = ['run', 'cards'];
