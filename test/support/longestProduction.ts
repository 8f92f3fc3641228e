import { MAX_LENGTH, MAX_STEP_COUNT } from '../../src/production/limits';
import { approveAll, buildProduction } from './builders';

/** Pads `prefix` to `length` with words and one run too long to break at a space. */
function padText(prefix, length) {
  return `${prefix} `.padEnd(length - 1, 'Wolfeschlegelsteinhausenbergerdorff of the Mews ') + 'x';
}

/** A production with a conflict in which every text has its maximum length. The last change has the most steps. */
export function buildLongestProduction() {
  const changes = [3, 2, 2, 2, MAX_STEP_COUNT].map((stepCount, index) => ({
    cueLabel: padText(`Cue ${index + 1}`, MAX_LENGTH.cueLabel),
    windowStartSec: 35_000 + index * 10,
    performer: padText(`Actor ${index}`, MAX_LENGTH.name),
    fromLook: padText('From', MAX_LENGTH.name),
    toLook: padText('To', MAX_LENGTH.name),
    station: padText('Booth', MAX_LENGTH.stationName),
    dressers: [padText('Kim', MAX_LENGTH.name), padText('Sam', MAX_LENGTH.name)],
    notes: index === 1 ? padText('Note', MAX_LENGTH.notes) : '',
    steps: Array.from({ length: stepCount }, (_, stepIndex) => ({
      description: padText(`Do${index}-${stepIndex}`, MAX_LENGTH.stepDescription),
      durationSec: 600,
    })),
  }));
  const production = approveAll(buildProduction(changes, padText('Title', MAX_LENGTH.title)));
  return {
    ...production,
    venue: padText('Venue', MAX_LENGTH.venue),
    performers: production.performers.map((performer) => ({
      ...performer,
      role: padText('Role', MAX_LENGTH.role),
    })),
    looks: production.looks.map((look) => ({
      ...look,
      garmentNotes: padText('Crown\nGloves\nGown', MAX_LENGTH.garmentNotes),
    })),
    stations: production.stations.map((station) => ({
      ...station,
      locationNote: padText('Behind', MAX_LENGTH.locationNote),
    })),
  };
}
