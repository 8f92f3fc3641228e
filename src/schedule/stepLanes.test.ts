import { SELF_OWNER_ID } from '../production/schema';
import { listStepLanes } from './stepLanes';

test('dressers come first, then the performer, then the steps that name nobody', () => {
  const steps = [null, SELF_OWNER_ID, 'ben', 'ana', 'ben'].map((ownerId) => ({ ownerId }));
  expect(listStepLanes(steps)).toEqual([
    { ownerId: 'ben', stepIndexes: [2, 4] },
    { ownerId: 'ana', stepIndexes: [3] },
    { ownerId: SELF_OWNER_ID, stepIndexes: [1] },
    { ownerId: null, stepIndexes: [0] },
  ]);
});
