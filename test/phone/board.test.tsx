import { screen, waitFor } from '@testing-library/react-native';
import { buildProduction } from '../support/builders';
import { buildSmallShow, launchApp, pressControl } from './phoneDriver';

const VERDICT_TIMEOUT_MS = 15_000;
const TURN_FIX_LABEL = 'Performer 1 first, then Performer 2';

const getTurnFix = () => screen.getByRole('button', { name: TURN_FIX_LABEL });
const buildTwoConflicts = () =>
  buildProduction([0, 0, 600, 600].map((windowStartSec) => ({ windowStartSec, station: '' })));

async function openBoard(production) {
  await launchApp(production);
  await pressControl(/^Conflicts/, 'tab');
}

test('the cards are shown before the verdict is known', async () => {
  await openBoard(buildSmallShow());
  expect(screen.getByText(/^Checking 1 conflict/)).toBeOnTheScreen();
  expect(screen.getByText('20 s overlap')).toBeOnTheScreen();
});

test('a fix is disabled while the verdict may still move its card', async () => {
  await openBoard(buildTwoConflicts());
  expect(getTurnFix()).toBeDisabled();
});

test('an edit withdraws the verdict until it is worked out again', async () => {
  await openBoard(buildTwoConflicts());
  await waitFor(() => expect(getTurnFix()).toBeEnabled(), { timeout: VERDICT_TIMEOUT_MS });
  await pressControl(TURN_FIX_LABEL);
  expect(screen.queryByText(/clears? if changes take turns|Clear by taking turns/)).toBeNull();
  expect(await screen.findByText('1 conflict clears if changes take turns')).toBeOnTheScreen();
});

test('a dresser search shows progress and can be cancelled', async () => {
  await openBoard(buildSmallShow());
  await pressControl('Fix dresser conflicts');
  expect(screen.getByText('Trying turns and teams: 0%')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(await screen.findByText('20 s overlap')).toBeOnTheScreen();
});
