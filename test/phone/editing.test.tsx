import { screen, waitFor } from '@testing-library/react-native';
import { approveAll, buildProduction } from '../support/builders';
import { launchApp, pressControl, readStoredProduction, typeText } from './phoneDriver';

async function addRecord(type, name) {
  await pressControl(`New ${type}`);
  await typeText('Name', name);
  await pressControl('Save');
}

test('a change is entered, approved and exported', async () => {
  const services = await launchApp();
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

test('a step that was typed before Return to draft and Undo is still saved', async () => {
  const services = await launchApp(approveAll(buildProduction()));
  await pressControl(/^QC 1, /);
  await pressControl('Add step');
  await typeText('Step 2 description', 'Gloves');
  await typeText('Step 2 seconds', '7');
  await pressControl('Return to draft');
  await pressControl('Undo');
  await pressControl('Save and approve');
  await screen.findByRole('button', { name: /^QC 1, .*Total 0:27.*Approved$/ });
  expect(readStoredProduction(services).changes[0].steps).toMatchObject([{}, { description: 'Gloves' }]);
});
