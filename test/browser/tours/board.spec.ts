import { buildProduction } from '../../support/builders';
import { expect } from '../fixtures';
import { describeTour } from './describeTour';

async function pickFirstAbsentPerson(app, buttonName) {
  await app.tap(buttonName);
  await app.tapLocator(app.getControl('Who is out?', 'dialog').getByRole('radio').first());
}

async function visitTimeline(app, inspectScreen) {
  await app.tapFirst(/^(Full-screen t|T)imeline$/);
  await inspectScreen('timeline-overview');
  await app.tap(/^Busiest moment/);
  await inspectScreen('timeline-busiest');
  await app.tap('Next problem');
  await inspectScreen('timeline-problem');
  await app.tap('Show as a list');
  await inspectScreen('timeline-list');
  await app.tap('Back');
}

async function visitAbsences(app, inspectScreen) {
  await pickFirstAbsentPerson(app, 'A dresser is out');
  await expect(app.getText(/^One more dresser would/)).toBeAttached();
  await inspectScreen('without-dresser');
  await app.tap('One substitute', 'radio');
  await app.tap('New dresser');
  await app.fillField('Name', 'Lee');
  await inspectScreen('substitute-name');
  await app.tap('Save');
  await inspectScreen('substitute');
  await app.tap('Back');
  await pickFirstAbsentPerson(app, 'A performer is out');
  await app.tapLocator(
    app
      .getControl(/^Who covers/, 'group')
      .getByRole('radio')
      .first(),
  );
  await inspectScreen('cover-question');
  await app.tap(/does both$/, 'radio');
  await inspectScreen('cover');
  await app.tap('Back');
}

async function visitEmptyBoards(app, inspectScreen) {
  for (const [title, change] of Object.entries({ untimed: { windowStartSec: null }, clear: {} })) {
    await app.seedProduction(buildProduction([change], title));
    await app.openTab('Conflicts');
    await inspectScreen(`board-${title}`);
  }
}

describeTour(async (app, inspectScreen) => {
  const verdict = app.getControl(/if changes take turns$|needs? your decision$/, 'heading');
  await app.openTab('Conflicts');
  await expect(verdict).toBeVisible();
  await inspectScreen('board');
  await visitTimeline(app, inspectScreen);
  await visitAbsences(app, inspectScreen);
  await app.tap(/^Conflicts/, 'radio');
  await inspectScreen('board-conflicts');
  await app.tapFirst(/^Show all \d+ pairs$/);
  await inspectScreen('pairs');
  await app.tap('Back');
  await app.tapFirst(/^(No dresser|Overrun)/, 'radio');
  await inspectScreen('board-changes');
  await app.tap('All', 'radio');
  await app.tap('Fix dresser conflicts');
  await expect(app.getText(/^One more dresser would/)).toBeAttached();
  await inspectScreen('plan');
  await app.tap('Apply here');
  await expect(verdict).toBeVisible();
  await inspectScreen('board-planned');
  await visitEmptyBoards(app, inspectScreen);
});
