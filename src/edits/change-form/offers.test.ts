import { buildProduction, context, getRecordId } from '../../../test/support/builders';
import { applyFormEdits } from '../../../test/support/formEdits';
import { getRecordName } from '../../production/records';
import { createBlankChange } from '../changes';
import { copyChangeFields } from '../copying';
import { setPerformer, setWindowStart } from './fieldEdits';
import { createNewFormValues, overrideOffer } from './offers';

const production = buildProduction([
  { performer: 'Ada', fromLook: 'Maid', toLook: 'Queen', section: 'Act 1' },
  { performer: 'Ada', fromLook: 'Queen', toLook: 'Ghost', section: 'Act 2' },
]);
const blank = createBlankChange(production, 'new');
const duplicate = copyChangeFields(production, production.changes[0], context.createId);
const chooseAda = setPerformer(getRecordId(production, 'performer', 'Ada'));

function listOffers(change, ...edits) {
  const values = applyFormEdits(production, createNewFormValues(production, change, false), ...edits);
  return [values.cueOrder, values.section, getRecordName(production, 'look', values.fromLookId)];
}

test.each([
  ['', ['3', 'Act 2', 'Ghost']],
  ['5:00', ['1', '', '']],
  ['11:00', ['2', 'Act 1', 'Queen']],
  ['30:00', ['3', 'Act 2', 'Ghost']],
])('a new change that starts at %p is offered %j', (start, expected) => {
  expect(listOffers(blank, chooseAda, setWindowStart(start))).toEqual(expected);
});

test('the time may be typed before the performer is chosen', () => {
  expect(listOffers(blank, setWindowStart('11:00'), chooseAda)).toEqual(['2', 'Act 1', 'Queen']);
});

test('a typed cue order is kept, and decides the section and from-look', () => {
  const edits = [chooseAda, overrideOffer('cueOrder', '2'), setWindowStart('30:00')];
  expect(listOffers(blank, ...edits)).toEqual(['2', 'Act 1', 'Queen']);
});

test('a chosen from-look is kept', () => {
  const chooseMaid = overrideOffer('fromLookId', getRecordId(production, 'look', 'Maid'));
  expect(listOffers(blank, chooseAda, chooseMaid, setWindowStart('11:00'))).toEqual(['2', 'Act 1', 'Maid']);
});

test('a duplicate that is moved later takes the look worn there', () => {
  expect(listOffers(duplicate, setWindowStart('30:00'))).toEqual(['3', 'Act 2', 'Ghost']);
});

test('a duplicate keeps its from-look where the worn look is its to-look', () => {
  expect(listOffers(duplicate)).toEqual(['2', 'Act 1', 'Maid']);
});
