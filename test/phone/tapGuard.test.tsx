import { act, screen } from '@testing-library/react-native';
import { Button } from '../../src/ui/Button';
import { Dialog } from '../../src/ui/Dialog';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { renderControls, sendTouch } from './controlDriver';

const onPress = jest.fn();
/** The guard remembers the last tap across tests, so each test starts a minute later. */
let originMs = 0;

function tapElement(element, offsetMs, options = {}) {
  return sendTouch(element, { startMs: originMs + offsetMs, ...options });
}

const getButton = (name) => screen.getByRole('button', { name });

beforeEach(async () => {
  originMs += 60_000;
  await renderControls(
    <Dialog title="Controls" onDismiss={onPress}>
      <Button label="Save" onPress={onPress} />
      <Button label="Delete" onPress={onPress} />
      <Button label="Next" isRepeatable onPress={onPress} />
      <SwitchRow label="Switch" value={false} onChange={onPress} />
    </Dialog>,
  );
});

test.each([
  ['on the same control', 'Save', 'Save', 150, {}, 1],
  ['on a control that took its position', 'Save', 'Delete', 150, {}, 1],
  ['that starts in time and is held', 'Save', 'Delete', 300, { durationMs: 400 }, 1],
  ['on a repeatable control that took its position', 'Save', 'Next', 150, {}, 1],
  ['on a control that replaced a repeatable one', 'Next', 'Delete', 150, {}, 1],
  ['on the same repeatable control', 'Next', 'Next', 150, {}, 2],
  ['on the adjacent control', 'Save', 'Delete', 150, { y: 144 }, 2],
  ['after a pause', 'Save', 'Save', 400, {}, 2],
])('a second touch %s', async (_, firstName, secondName, offsetMs, options, expectedCount) => {
  await tapElement(getButton(firstName), 0);
  await tapElement(getButton(secondName), offsetMs, options);
  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a long series of quick taps is one press', async () => {
  for (const offsetMs of [0, 200, 400, 600]) await tapElement(getButton('Delete'), offsetMs);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a second touch that a busy thread delivers late is still ignored', async () => {
  await tapElement(getButton('Save'), 0);
  act(() => jest.advanceTimersByTime(2000));
  await tapElement(getButton('Delete'), 150);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a double tap toggles a switch once', async () => {
  for (const offsetMs of [0, 150]) await tapElement(screen.getByRole('switch'), offsetMs);
  expect(onPress.mock.calls).toEqual([[true]]);
});

test.each([
  [150, 0],
  [400, 1],
])('a touch on the scrim %i ms after the one that opened a dialog', async (offsetMs, expectedCount) => {
  const [scrim] = screen.root.findAll((node) => node.props['aria-hidden'] && node.props.onResponderGrant);
  await tapElement(getButton('Save'), 0);
  onPress.mockClear();
  await tapElement(scrim, offsetMs);
  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a screen reader’s click directly after a touch is accepted', async () => {
  await tapElement(getButton('Save'), 0);
  getButton('Delete').props.onClick({ nativeEvent: {}, timeStamp: originMs + 100 });
  expect(onPress).toHaveBeenCalledTimes(2);
});
