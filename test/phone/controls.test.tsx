import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Switch } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DragHandle } from '../../src/ui/DragHandle';
import { List } from '../../src/ui/List';
import { Notice } from '../../src/ui/Notice';
import { ReorderList } from '../../src/ui/ReorderList';
import { SwipeToDelete } from '../../src/ui/SwipeToDelete';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { Text } from '../../src/ui/Text';
import { TextField } from '../../src/ui/TextField';
import { renderControls, sendTouch } from './controlDriver';

describe('a layout event for a row that has left the data', () => {
  async function prepareLateLayout(Component) {
    const renderList = (data) => <Component data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
    await renderControls(renderList(['a', 'b', 'c']));
    const { onLayout } = screen.root.find((node) => node.type === 'View' && node.props.index === 2).props;
    screen.rerender(renderList(['a']));
    return () => onLayout({ nativeEvent: { layout: { width: 320, height: 44 } } });
  }

  test('makes FlashList throw, so ListCell is still needed', async () => {
    expect(await prepareLateLayout(FlashList)).toThrow('not enough layouts');
  });

  test('is ignored by List', async () => {
    expect(await prepareLateLayout(List)).not.toThrow();
  });
});

describe('the pan of a ReorderList', () => {
  /** Gesture Handler activates a manual gesture, and so cancels presses, only through its state manager. */
  function isActivatedByMove() {
    const { config, handlers } = screen.root.findAll((node) => node.props.panGesture)[0].props.panGesture;
    const stateManager = { activate: jest.fn() };
    handlers.onTouchesMove({}, stateManager);
    return !config.manualActivation || stateManager.activate.mock.calls.length > 0;
  }

  beforeEach(() =>
    renderControls(
      <ReorderList
        data={['a']}
        keyExtractor={String}
        onReorder={jest.fn()}
        renderItem={() => <DragHandle label="Drag" />}
      />,
    ),
  );

  test('leaves a drifting tap alone', () => {
    expect(isActivatedByMove()).toBe(false);
  });

  test('activates once a handle is pressed', async () => {
    await sendTouch(screen.getByRole('button', { name: 'Drag' }), { startMs: 0 });
    await act(() => jest.advanceTimersByTimeAsync(50));
    expect(isActivatedByMove()).toBe(true);
  });
});

test('a row is deleted when its Swipeable opens', async () => {
  const onDelete = jest.fn();
  await renderControls(<SwipeToDelete onDelete={onDelete} renderContent={() => <Text>Kim</Text>} />);
  fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen');
  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('a SwitchRow shows the platform’s switch, and is one control to a screen reader', async () => {
  await renderControls(<SwitchRow label="Dresses self" value onChange={jest.fn()} />);
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  expect(screen.getByRole('switch')).toHaveAccessibleName('Dresses self');
});

test.each([
  ['a field’s error', (text) => <TextField label="Name" error={text} />],
  ['an alert notice', (text) => <Notice isAlert tone="danger" text={text} />],
])('%s is announced once for each new text', async (_, renderAlert) => {
  await renderControls(renderAlert('Required'));
  screen.rerender(renderAlert('Required'));
  screen.rerender(renderAlert('Too long'));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Required'],
    ['Too long'],
  ]);
});
