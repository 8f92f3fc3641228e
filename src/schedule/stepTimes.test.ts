import { timeSteps } from './stepTimes';

/** Parses steps such as "Ana 6" or "+ Ben 15". A plus is "With previous", a dash no owner, and "?" no time. */
function parseSteps(texts) {
  return texts.map((text) => {
    const [, plus, owner, duration] = text.match(/^(\+ )?(\S+) (\S+)$/);
    return {
      isWithPrevious: Boolean(plus),
      ownerId: owner === '-' ? null : owner,
      durationSec: duration === '?' ? null : Number(duration),
    };
  });
}

test.each([
  ['naming owners alone shortens nothing', ['Ana 6', 'Ben 4'], [6, 10], 10],
  ['two owners in a group work at once', ['Ana 6', '+ Ben 4'], [6, 4], 6],
  ['one owner does their steps in order', ['Ana 7', '+ Ben 9', '+ Ana 3'], [7, 9, 10], 10],
  ['steps with no owner follow the busiest owner', ['- 2', '+ Ana 6', '+ - 3'], [8, 6, 11], 11],
  ['groups run one after another', ['Ana 6', '+ Ben 3', 'Ben 5'], [6, 3, 11], 11],
])('%s', (_, texts, expectedEndsSec, expectedTotalSec) => {
  const { stepSpans, totalSec } = timeSteps(parseSteps(texts));
  expect([stepSpans.map((span) => span.endSec), totalSec]).toEqual([expectedEndsSec, expectedTotalSec]);
});

test('an untimed step hides only the ends that depend on it', () => {
  const { stepSpans } = timeSteps(parseSteps(['Ana ?', '+ Ben 4', '+ Ana 2', 'Ben 1']));
  expect(stepSpans.map((span) => span.isEndKnown)).toEqual([false, true, false, false]);
});
