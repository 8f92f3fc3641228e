import * as v from 'valibot';

// The log holds one snapshot of all the paperwork, as hashes, and the revision in which each detail last
// differed. That is enough to mark any copy against whichever revision its reader has. Every key in it
// comes from `hashKey`, and the rows are tuples to keep it small.

export const FIRST_REVISION = 1;

const revision = v.pipe(v.number(), v.safeInteger(), v.minValue(FIRST_REVISION));
const key = v.string();

/** The hashes of CHANGE_ASPECTS, joined, and the last revision of each aspect that has changed, by index. */
const changeHistorySchema = v.tuple([v.string(), v.record(v.string(), revision)]);

/** The row's key, the hash of its own text, and the revisions that added it and last altered or moved it. */
const rowHistorySchema = v.tuple([key, v.string(), revision, revision]);

/** The row's key, and the revision that removed it. */
const removalSchema = v.tuple([key, revision]);

const listHistorySchema = v.object({ rows: v.array(rowHistorySchema), removals: v.array(removalSchema) });

/** `issued` is the last revision of a copy known to have gone out, and `baseline` the one it was marked against. */
const issueSchema = v.object({ baseline: revision, issued: revision });

export const revisionLogSchema = v.object({
  revision,
  /** The hash of the title and venue, and the revision in which it last changed. */
  header: v.optional(v.object({ hash: v.string(), changedIn: revision })),
  changes: v.record(key, changeHistorySchema),
  lists: v.record(key, listHistorySchema),
  /** By row key, so that a row can be named after it is removed. */
  names: v.record(key, v.string()),
  issuesByCopy: v.record(key, issueSchema),
  /** Applies to a copy that has never been exported. */
  defaultIssue: issueSchema,
});

export type ChangeHistory = v.InferOutput<typeof changeHistorySchema>;
export type RowHistory = v.InferOutput<typeof rowHistorySchema>;
export type Removal = v.InferOutput<typeof removalSchema>;
export type ListHistory = v.InferOutput<typeof listHistorySchema>;
export type Issue = v.InferOutput<typeof issueSchema>;
export type RevisionLog = v.InferOutput<typeof revisionLogSchema>;
