import { setStatus } from '../../../src/edits/approval';
import { deleteChanges } from '../../../src/edits/changes';
import { context, listIds } from '../../support/builders';
import { describeTour } from './describeTour';

async function tourWings(app, inspectScreen) {
  await app.tap('Wings view');
  await inspectScreen('wings');
  await app.tap(/^Presets \(/);
  await inspectScreen('wings-presets');
  await app.tap('OK');
  await app.tap('Next');
  await inspectScreen('wings-next');
  await app.tap('Back');
}

async function tourExport(app, inspectScreen) {
  await app.tap('Export');
  await inspectScreen('export');
  for (const title of ['Presets and Check-in', 'Station Sheets', 'Dresser Tracks']) {
    await app.tap(title, 'radio');
    await inspectScreen(`export ${title}`);
  }
  await app.tap('Share PDF');
  await app.page.locator('#print-frame').waitFor({ state: 'attached' });
}

/** Reopens the show with one change removed and the rest in draft. */
async function tourRevision(app, inspectScreen) {
  const [production] = await app.readStoredProductions();
  const [removedId, ...otherIds] = listIds(production.changes);
  await app.seedProduction(setStatus(deleteChanges(production, [removedId]), otherIds, 'draft', context));
  await app.openTab('Run Sheet');
  await inspectScreen('run-sheet-drafts');
  await app.tap('Print tracks with drafts');
  await inspectScreen('export-revision');
  await app.getText(/^Preview/).scrollIntoViewIfNeeded();
  await inspectScreen('export-differences');
  await app.tap('Share PDF');
  await app.getControl('Not yet').waitFor();
  await inspectScreen('export-question');
}

describeTour(async (app, inspectScreen) => {
  await app.openTab('Run Sheet');
  await inspectScreen('run-sheet');
  await app.tap('By dresser', 'radio');
  await app.tapLocator(app.page.getByRole('dialog').getByRole('radio').first());
  await inspectScreen('run-sheet-dresser');
  await tourWings(app, inspectScreen);
  await tourExport(app, inspectScreen);
  await tourRevision(app, inspectScreen);
});
