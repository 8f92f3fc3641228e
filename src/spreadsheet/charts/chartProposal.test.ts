import { listLookChanges, proposeFromSheet } from '../../../test/support/charts';
import { DEFAULT_CHART_ANSWERS, setCastingText } from './chartAnswers';

const LOOKS = `Actor|1.1|1.2|1.3|Interval|2.1
  Page|1|4|9||15
  Kit|Puck|Snug
  Tom|Flute||||Mote
  Ada|||Hermia||Fairy`;
const UNCAST = 'Character|1|2|3\nPuck|x\nSnug||x\nMote|x||x';

test('a change is labelled by the scene it follows and says where the performer is next on', () => {
  expect(proposeFromSheet(LOOKS).content.changes).toMatchObject([
    { cueLabel: '1.1', notes: 'Next on in 1.2 (p. 4), straight after.' },
    { cueLabel: '1.1', notes: 'Next on in 2.1 (p. 15), after 2 scenes off and the interval.' },
    { cueLabel: '1.3', notes: 'Next on in 2.1 (p. 15), after the interval.' },
  ]);
});

test('only a change with no scene or interval between is back to back', () => {
  expect(proposeFromSheet(LOOKS).content.changes.map((change) => change.isBackToBack)).toEqual([
    true,
    false,
    false,
  ]);
});

test('maxScenesBetween leaves out the changes with more scenes between', () => {
  expect(listLookChanges(proposeFromSheet(LOOKS, { maxScenesBetween: 1 }))).toEqual([
    'Ada: Hermia > Fairy',
    'Kit: Puck > Snug',
  ]);
});

test('two characters of one performer in a scene follow row order and are flagged', () => {
  const proposal = proposeFromSheet('Character|Actor|4.1|5.1\nOberon|Kit|x|\nTheseus|Kit|x|x');
  expect(listLookChanges(proposal)).toEqual(['Kit: Oberon > Theseus']);
  expect(proposal.problems).toEqual([expect.stringContaining('Kit is both Oberon and Theseus in 4.1')]);
});

test('a chart without performers is blocked', () => {
  expect(proposeFromSheet(UNCAST).blocker).toContain('who plays whom');
});

test('casting two characters as one performer gives their change', () => {
  const answers = setCastingText(setCastingText(DEFAULT_CHART_ANSWERS, 'Puck', 'Kit'), 'Snug', ' kit');
  expect(listLookChanges(proposeFromSheet(UNCAST, answers))).toEqual(['Kit: Puck > Snug']);
});

test('a character who is left uncast is named', () => {
  const { problems } = proposeFromSheet(
    'Character|Actor|1|2\nPuck|Kit|x\nSnug|Kit||x\nMote|TBC|x\nFlute|||x',
  );
  expect(problems).toEqual([expect.stringContaining('Nobody plays Mote and Flute')]);
});

test('areNamesSwapped takes the characters for performers', () => {
  const sheet = '|1|2\nFairy (Kit)|x\nFairy (Tom)|x\nFairy (Ada)|x\nPuck (Kit)||x';
  expect(listLookChanges(proposeFromSheet(sheet, { areNamesSwapped: true }))).toEqual(['Kit: Fairy > Puck']);
});

test('the characters of a performer become their role', () => {
  const { content } = proposeFromSheet('Character|Actor|1|2\nPuck|Kit|x\nSnug|Kit||x');
  expect(content.records.performers).toEqual([{ name: 'Kit', role: 'Puck, Snug' }]);
});

test('an absence longer than the longest window is left untimed and reported', () => {
  const { content, problems } = proposeFromSheet('Actor|1|2|3\nMinutes|10|61|5\nKit|Puck||Snug\nTom||Mote');
  expect(content.changes).toMatchObject([{ windowStartSec: 600, windowLengthSec: null }]);
  expect(problems).toEqual([expect.stringContaining('Kit is off for 1:01:00')]);
});

test('more than 1,000 changes are blocked', () => {
  const rows = Array.from({ length: 1001 }, (_, index) => `Dancer no${index}|Rags|Gown`);
  expect(proposeFromSheet(['Actor|1.1|1.2', ...rows].join('\n')).blocker).toContain('at most 1,000 changes');
});

test('a running order that expands to more than 50,000 appearances is blocked', () => {
  const cast = Array.from({ length: 500 }, (_, index) => `Name${index}`).join(', ');
  expect(
    proposeFromSheet(
      `Song|Cast\nOpening|${cast}${Array.from({ length: 100 }, (_, index) => `\nTune ${index}|All`).join('')}`,
    ).blocker,
  ).toContain('50,000');
});
