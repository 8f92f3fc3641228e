import type { NamedChange } from '../../edits/namedChanges';
import { normalizeName } from '../../format/text';
import type { ChangeField } from '../../production/changeFields';

/** How strongly an equal value says that two rows are the same change. */
const FEATURE_WEIGHTS = {
  performer: 5,
  /** Counted on top of `fromLook` and `toLook`, because a pair is far more specific than either. */
  looks: 4,
  label: 4,
  start: 4,
  steps: 3,
  fromLook: 2,
  toLook: 2,
  length: 2,
  end: 2,
  notes: 2,
  stepTimes: 1,
  station: 1,
  dressers: 1,
};

export type Feature = keyof typeof FEATURE_WEIGHTS;
export const FEATURES = Object.keys(FEATURE_WEIGHTS) as Feature[];

/** The comparable values of a change. An empty string is unknown, and neither agrees nor disagrees. */
export type Fingerprint = Record<Feature, string>;

/** This much agreement is a match, whatever else differs. */
const SUFFICIENT_AGREEMENT = 8;
/** In a sheet with few columns, a label or a performer is all there is. */
const MIN_AGREEMENT = 4;

/** Ignores the fields outside `providedFields`, which only the production has. */
export function createFingerprint(change: NamedChange, providedFields: readonly ChangeField[]): Fingerprint {
  const getText = (field: ChangeField, value: string | number | null | undefined): string =>
    providedFields.includes(field) ? String(value ?? '').toLowerCase() : '';
  const { steps = [], dressers = [] } = change;
  const [fromLook, toLook] = [
    getText('fromLookId', normalizeName(change.fromLook ?? '')),
    getText('toLookId', normalizeName(change.toLook ?? '')),
  ];
  const [start, length] = [
    getText('windowStartSec', change.windowStartSec),
    getText('windowLengthSec', change.windowLengthSec),
  ];
  return {
    performer: getText('performerId', normalizeName(change.performer ?? '')),
    looks: fromLook || toLook ? `${fromLook}\n${toLook}` : '',
    label: getText('cueLabel', change.cueLabel),
    steps: getText('steps', steps.map((step) => step.description).join('\n')),
    stepTimes: getText('steps', steps.flatMap((step) => step.durationSec ?? []).join()),
    end: start && length && String(Number(start) + Number(length)),
    notes: getText('notes', change.notes),
    station: getText('stationId', change.station),
    dressers: getText('dresserIds', [...dressers].sort().join('\n')),
    fromLook,
    toLook,
    start,
    length,
  };
}

/** With wholly different looks, only the same performer at the same cue or time is the same change. */
function isOtherCostumeChange(first: Fingerprint, second: Fingerprint): boolean {
  const isSame = (feature: Feature): boolean => first[feature] !== '' && first[feature] === second[feature];
  if (first.looks === '' || second.looks === '' || isSame('fromLook') || isSame('toLook')) return false;
  return !(isSame('performer') && (isSame('label') || isSame('start')));
}

/** Returns how alike two changes are, or 0 if they cannot be versions of one change. */
export function measureSimilarity(first: Fingerprint, second: Fingerprint): number {
  let agreement = 0;
  let disagreement = 0;
  for (const feature of FEATURES) {
    if (first[feature] === '' || second[feature] === '') continue;
    if (first[feature] === second[feature]) agreement += FEATURE_WEIGHTS[feature];
    else disagreement += FEATURE_WEIGHTS[feature];
  }
  const isAlike =
    agreement >= SUFFICIENT_AGREEMENT || (agreement >= MIN_AGREEMENT && disagreement < SUFFICIENT_AGREEMENT);
  return isAlike && !isOtherCostumeChange(first, second) ? agreement : 0;
}
