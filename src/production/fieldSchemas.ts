import * as v from 'valibot';
import {
  isInRange,
  MAX_LENGTH,
  MAX_STATION_CAPACITY,
  STEP_DURATION_RANGE,
  WAIT_RANGE,
  WALK_RANGE,
  WINDOW_LENGTH_RANGE,
  WINDOW_START_RANGE,
  type TimeRange,
} from './limits';

function defineOptionalText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength, `Use at most ${maxLength} characters`));
}

function defineRequiredText(maxLength: number, emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(defineOptionalText(maxLength), v.nonEmpty(emptyMessage));
}

function defineSeconds(range: TimeRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(range.message),
    v.check((seconds) => isInRange(seconds, range), range.message),
  );
}

const CUE_ORDER_MESSAGE = 'Use a whole number from 1';
const CAPACITY_MESSAGE = `Use a whole number from 1 to ${MAX_STATION_CAPACITY}`;

/** The limits of each value, with the message that the user reads. Documents and forms share them. */
export const fieldSchemas = {
  timestamp: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  title: defineRequiredText(MAX_LENGTH.title, 'Enter a title'),
  venue: defineOptionalText(MAX_LENGTH.venue),
  name: defineRequiredText(MAX_LENGTH.name, 'Enter a name'),
  role: defineOptionalText(MAX_LENGTH.role),
  garmentNotes: defineOptionalText(MAX_LENGTH.garmentNotes),
  stationName: defineRequiredText(MAX_LENGTH.stationName, 'Enter a name'),
  locationNote: defineOptionalText(MAX_LENGTH.locationNote),
  capacity: v.pipe(
    v.number(CAPACITY_MESSAGE),
    v.integer(CAPACITY_MESSAGE),
    v.minValue(1, CAPACITY_MESSAGE),
    v.maxValue(MAX_STATION_CAPACITY, CAPACITY_MESSAGE),
  ),
  areaName: defineRequiredText(MAX_LENGTH.areaName, 'Enter a name'),
  walkSec: defineSeconds(WALK_RANGE),
  section: defineOptionalText(MAX_LENGTH.section),
  cueLabel: defineRequiredText(MAX_LENGTH.cueLabel, 'Enter a cue label'),
  cueOrder: v.pipe(
    v.number(CUE_ORDER_MESSAGE),
    v.safeInteger(CUE_ORDER_MESSAGE),
    v.minValue(1, CUE_ORDER_MESSAGE),
  ),
  windowStartSec: defineSeconds(WINDOW_START_RANGE),
  windowLengthSec: defineSeconds(WINDOW_LENGTH_RANGE),
  waitSec: defineSeconds(WAIT_RANGE),
  notes: defineOptionalText(MAX_LENGTH.notes),
  stepDescription: defineRequiredText(MAX_LENGTH.stepDescription, 'Describe the step'),
  stepDurationSec: defineSeconds(STEP_DURATION_RANGE),
};
