import type { ChangeField } from '../../../production/changeFields';
import type { StepField } from '../../importContent';

type ColumnDefinition = {
  /** What the user reads in the list of columns. */
  label: string;
  /** True if several columns can have this field. */
  isRepeatable?: boolean;
  changeFields?: ChangeField[];
  stepFields?: StepField[];
};

const DEFINITIONS = {
  cueLabel: { label: 'Cue label', changeFields: ['cueLabel'] },
  cueOrder: { label: 'Cue order', changeFields: ['cueOrder'] },
  section: { label: 'Section (act)', changeFields: ['section'] },
  start: { label: 'Window start (exit)', changeFields: ['windowStartSec'] },
  length: { label: 'Window length', changeFields: ['windowLengthSec'] },
  end: { label: 'Window end (entrance)' },
  timeNeeded: { label: 'Time needed', changeFields: ['steps'], stepFields: ['durationSec'] },
  performer: { label: 'Performer', changeFields: ['performerId'] },
  surname: { label: 'Performer’s surname' },
  fromLook: { label: 'From look', changeFields: ['fromLookId'] },
  toLook: { label: 'To look', changeFields: ['toLookId'] },
  looks: { label: 'From → To looks', changeFields: ['toLookId'] },
  station: { label: 'Station', changeFields: ['stationId'] },
  exitArea: { label: 'Exit side', changeFields: ['exitAreaId'] },
  entranceArea: { label: 'Entrance side', changeFields: ['entranceAreaId'] },
  dressers: { label: 'Dressers', isRepeatable: true, changeFields: ['dresserIds', 'isSelfChange'] },
  isSelfChange: { label: 'Dresses self', changeFields: ['isSelfChange'] },
  teamSize: { label: 'Team size', changeFields: ['teamSize'] },
  wait: { label: 'Turn (wait)', changeFields: ['waitSec'] },
  step: { label: 'Step', isRepeatable: true, changeFields: ['steps'], stepFields: ['description'] },
  stepDuration: { label: 'Step time', isRepeatable: true, stepFields: ['durationSec'] },
  stepNumber: { label: 'Step number' },
  stepOwner: { label: 'Step done by', stepFields: ['by'] },
  isWithPrevious: { label: 'Step with previous', stepFields: ['isWithPrevious'] },
  isBackToBack: { label: 'Back to back', changeFields: ['isBackToBack'] },
  isUnrehearsed: { label: 'Not rehearsed', changeFields: ['isUnrehearsed'] },
  notes: { label: 'Notes', isRepeatable: true, changeFields: ['notes'] },
  unmapped: { label: 'Notes, with this heading', isRepeatable: true, changeFields: ['notes'] },
  excluded: { label: 'Leave out', isRepeatable: true },
} satisfies Record<string, ColumnDefinition>;

/** What a column can be imported as. */
export type ColumnField = keyof typeof DEFINITIONS;

export const COLUMN_FIELDS: Record<ColumnField, ColumnDefinition> = DEFINITIONS;

export const WINDOW_FIELDS: readonly ColumnField[] = ['start', 'length', 'end'];

/** A value in one of these makes a row a change, rather than a heading or a scene. */
export const DRESSING_FIELDS: readonly ColumnField[] = [
  'performer',
  'fromLook',
  'toLook',
  'looks',
  'station',
  'dressers',
  'step',
];
