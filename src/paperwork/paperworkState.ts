import * as v from 'valibot';
import { revisionLogSchema } from './revisions/revisionLog';
import { sheetFilterSchema } from './sheetScope';
import { wingsPositionSchema } from './tracks/wingsPosition';

/** What the paperwork remembers about a production on one device. Each entry has a default. */
export const paperworkStateEntries = {
  sheetFilter: v.optional(sheetFilterSchema, null),
  /** Where each track's Wings view is, by the id of its person or by EVERYONE_KEY. */
  wingsPositions: v.optional(v.record(v.string(), wingsPositionSchema), {}),
  /** Null until the first PDF is exported. */
  revisionLog: v.nullish(revisionLogSchema, null),
};

export const EVERYONE_KEY = 'everyone';
