import { screen, waitFor } from '@testing-library/react-native';
import { buildSmallShow, launchApp, pressControl, renderApp, typeText } from './phoneDriver';

/** A Text with this content throws when it renders. */
let mockFailingText;

jest.mock('../../src/ui/Text', () => {
  const { Text: ActualText } = jest.requireActual('../../src/ui/Text');
  return {
    Text(props) {
      if (props.children === mockFailingText) throw new TypeError('steps[3] is undefined');
      return <ActualText {...props} />;
    },
  };
});

function expectSharedBackup({ files }) {
  return waitFor(() =>
    expect(files.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringContaining('LX 42') }),
    ),
  );
}

describe('a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.mocked(console.error).mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockClear());

  async function openShiftScreen(failingText) {
    mockFailingText = failingText;
    const services = await launchApp(buildSmallShow());
    await pressControl('Shift times');
    return services;
  }

  test('is named', async () => {
    await openShiftScreen('Time to add');
    expect(screen.getByText('TypeError: steps[3] is undefined')).toBeVisible();
  });

  test('offers a backup of the open production', async () => {
    const services = await openShiftScreen('Time to add');
    await pressControl('Share a backup file');
    await expectSharedBackup(services);
  });

  test('in a screen leads back to the screen beneath', async () => {
    await openShiftScreen('Time to add');
    await pressControl('Go back');
    expect(await screen.findByRole('button', { name: 'Add change' })).toBeVisible();
  });

  test('in a dialog leads back to what was typed', async () => {
    await openShiftScreen('Cancel');
    await typeText('Time to add', '2:00');
    await pressControl(/^First cue after/);
    await pressControl('Go back');
    expect(screen.getByLabelText('Time to add')).toHaveDisplayValue('2:00');
  });

  test('in one tab leaves the other tabs usable', async () => {
    mockFailingText = 'Wings view';
    await launchApp(buildSmallShow());
    await pressControl('Run Sheet', 'tab');
    expect(screen.getByText('Something went wrong')).toBeVisible();
    await pressControl('Changes', 'tab');
    expect(screen.getByRole('button', { name: 'Add change' })).toBeVisible();
  });

  test('in the first screen offers a backup of any production', async () => {
    mockFailingText = 'Productions';
    const services = renderApp(buildSmallShow());
    await pressControl('Share a backup file');
    await pressControl(/^(Test show|Unnamed production)$/);
    await expectSharedBackup(services);
  });

  test('in the first screen can be retried', async () => {
    mockFailingText = 'Productions';
    renderApp();
    mockFailingText = 'No such text';
    await pressControl('Try again');
    expect(await screen.findByText('No productions yet')).toBeVisible();
  });
});
