import * as v from 'valibot';
import { sheetFilterSchema } from './sheetScope';

/** What the paperwork remembers about a production on one device. Each entry has a default. */
export const paperworkStateEntries = {
  sheetFilter: v.optional(sheetFilterSchema, null),
  /** The change that each track's Wings view is on, by the id of its person or by EVERYONE_KEY. */
  wingsPositions: v.optional(v.record(v.string(), v.string()), {}),
};

export const EVERYONE_KEY = 'everyone';
