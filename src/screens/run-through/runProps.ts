import type { Production } from '../../production/schema';
import type { RunThrough } from '../../rehearsal/runThrough';

export const RUN_SCREEN_TITLE = 'Run-through';

export type RunProps = { production: Production; run: RunThrough };
