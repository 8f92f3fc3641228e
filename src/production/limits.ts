export const MAX_CHANGE_COUNT = 1000;
export const MAX_STEP_COUNT = 50;
export const MAX_ATTEMPT_COUNT = 10;
/** Applies only to a team that grows. A stored team may be larger. */
export const MAX_TEAM_SIZE = 20;
export const MAX_STATION_CAPACITY = 99;
/** AsyncStorage on Android writes a value above about 2 MB but cannot read it back. */
export const MAX_DOCUMENT_BYTES = 1_900_000;
export const MAX_IMPORT_BYTES = 5_000_000;

export const LIMIT_MESSAGES = {
  changeCount: 'A production holds at most 1,000 changes.',
  stepCount: 'A change holds at most 50 steps.',
  teamSize: 'A change takes at most 20 dressers.',
  documentBytes:
    'A production holds at most 1.9 MB. Delete some changes, notes or tries, or split the show in two.',
  importBytes: 'This is larger than 5 MB, the most that can be imported.',
};

/** Maximum text lengths, in UTF-16 code units. */
export const MAX_LENGTH = {
  title: 80,
  venue: 80,
  name: 60,
  role: 60,
  garmentNotes: 500,
  stationName: 40,
  locationNote: 120,
  areaName: 40,
  cueLabel: 30,
  section: 60,
  notes: 1000,
  stepDescription: 120,
};

/** An inclusive range of whole seconds, with the message shown for a value outside it. */
export type TimeRange = { minSec: number; maxSec: number; message: string };

export const WINDOW_START_RANGE: TimeRange = { minSec: 0, maxSec: 35_999, message: 'Use 0:00 to 9:59:59' };
export const WINDOW_LENGTH_RANGE: TimeRange = { minSec: 1, maxSec: 3600, message: 'Use 0:01 to 1:00:00' };
export const STEP_DURATION_RANGE: TimeRange = { minSec: 1, maxSec: 600, message: 'Use 1 to 600 seconds' };
export const WAIT_RANGE: TimeRange = { minSec: 0, maxSec: 3600, message: 'Use 0:00 to 1:00:00' };
export const WALK_RANGE: TimeRange = { minSec: 0, maxSec: 3600, message: 'Use 0 to 3,600 seconds' };

export function isInRange(seconds: number, range: TimeRange): boolean {
  return Number.isInteger(seconds) && seconds >= range.minSec && seconds <= range.maxSec;
}
