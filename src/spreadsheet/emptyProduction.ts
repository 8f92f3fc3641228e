import { createProduction } from '../edits/productions';

/** What a template holds, and what a new production is previewed against. It must not be stored. */
export const EMPTY_PRODUCTION = createProduction(
  { title: 'Untitled', venue: '' },
  { now: new Date(0).toISOString(), createId: () => 'empty' },
);
