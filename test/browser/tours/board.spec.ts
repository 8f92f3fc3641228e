import { expect } from '../fixtures';
import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.openTab('Conflicts');
  await inspectScreen('conflicts');
  await app.tap(/^Busiest moment/);
  await app.tap('Full-screen timeline');
  await inspectScreen('timeline');
  await app.tapFirst('Show as a list');
  await inspectScreen('timeline-list');
  await app.tap('Back');
  await app.tap('A dresser is out');
  await app.page.getByRole('radio').first().click();
  await expect(app.getControl('Apply here')).toBeVisible();
  await inspectScreen('plan');
  await app.tap('Back');
  await app.tap(/^Conflicts/, 'radio');
  await inspectScreen('board');
});
