import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, readStoredProduction, typeText } from './phoneDriver';

test('pasted cells are imported with the chosen answer', async () => {
  const services = await launchApp();
  await pressControl('Import a spreadsheet');
  await typeText('Pasted cells', 'Cue\tActor\tLength\nQ3\tOrla\t45:00');
  await pressControl('Read pasted cells');
  await pressControl('45 minutes', 'radio');
  await pressControl('Import 1 change');
  await screen.findByRole('button', { name: 'Add change' });
  expect(readStoredProduction(services).changes).toMatchObject([{ cueLabel: 'Q3', windowLengthSec: 2700 }]);
});
