import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/app/App';
import { createMemoryServices } from '../support/memoryServices';

let services;

async function pressControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function addRecord(type, name) {
  await pressControl(`New ${type}`);
  await typeText('Name', name);
  await pressControl('Save');
}

const readStoredProduction = () =>
  JSON.parse([...services.storage.values].find(([key]) => key.startsWith('production:'))[1]);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  services = createMemoryServices();
  render(<App services={services} />);
  await screen.findByText('No productions yet');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

afterEach(() => jest.clearAllMocks());

test('a change is entered, approved and exported', async () => {
  await pressControl('Create');
  await typeText('Title', 'Hamlet');
  await pressControl('Create');
  await pressControl('Add change');
  await typeText('Cue label', 'LX 1');
  await typeText('Window start', '10:00');
  await typeText('Window length', '0:45');
  await addRecord('performer', 'Ada');
  await addRecord('station', 'SR');
  await addRecord('dresser', 'Kim');
  await pressControl('Add step');
  await typeText('Step 1 description', 'Gown on');
  await typeText('Step 1 seconds', '50');
  await pressControl('Approve');
  await pressControl('Approve anyway');
  expect(services.triggerWarningHaptic).toHaveBeenCalledTimes(1);

  await pressControl('Run Sheet', 'tab');
  await pressControl('Export');
  await pressControl('CSV', 'radio');
  await typeText('File name', 'Act 1');
  await pressControl('Share CSV');
  await waitFor(() =>
    expect(services.files.shareTextFile).toHaveBeenCalledWith({
      fileName: 'Act 1.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining(
        '"1","LX 1","0:10:00","0:00:45","Ada","","","SR","Kim","1","Gown on","50","50","-5"',
      ),
    }),
  );
});

test('a failed export offers Retry', async () => {
  services.files.sharePdf.mockRejectedValueOnce(new Error('Simulated print failure'));
  await pressControl('Try a sample show');
  await pressControl('Run Sheet', 'tab');
  await pressControl('Export');
  await pressControl('Share PDF');
  await screen.findByText('Could not create file');
  await pressControl('Retry');
  await waitFor(() => expect(services.files.sharePdf).toHaveBeenCalledTimes(2));
});

test('going to the background writes a debounced edit at once', async () => {
  await pressControl('Try a sample show');
  await pressControl('Reorder');
  await pressControl('Move LX 8 down');
  expect(readStoredProduction().changes[0].cueLabel).toBe('LX 8');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(readStoredProduction().changes[0].cueLabel).toBe('LX 14');
});

test('leaving the production writes a debounced edit at once', async () => {
  await pressControl('Try a sample show');
  await pressControl('Reorder');
  await pressControl('Move LX 8 down');
  await pressControl('Back');
  await pressControl('Back');
  expect(readStoredProduction().changes[0].cueLabel).toBe('LX 14');
});

test('the timeline moves to a conflict and opens its change', async () => {
  await pressControl('Try a sample show');
  await pressControl(/^Conflicts/, 'tab');
  await pressControl('Next problem');
  await pressControl(/^LX 41/, 'link');
  expect(await screen.findByDisplayValue('44:45')).toBeOnTheScreen();
});

test('a dresser search shows progress and can be cancelled', async () => {
  await pressControl('Try a sample show');
  await pressControl(/^Conflicts/, 'tab');
  await pressControl('Fix dresser conflicts');
  expect(screen.getByText('Looking for the best plan: 0%')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(await screen.findByText('20 s overlap')).toBeOnTheScreen();
});

test('the Wings view holds a wake lock until it closes', async () => {
  await pressControl('Try a sample show');
  await pressControl('Run Sheet', 'tab');
  await pressControl('Wings view');
  const releaseWakeLock = services.acquireWakeLock.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();
  await pressControl('Back');
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test.each([[[/^LX 8, /, 'Rehearse']], [['Production menu', 'Time a run-through', 'Start the clock']]])(
  'the stopwatch reached by %s acquires a wake lock',
  async (names) => {
    for (const name of ['Try a sample show', ...names]) await pressControl(name);
    expect(services.acquireWakeLock).toHaveBeenCalledTimes(1);
  },
);
