import { expect } from '../fixtures';
import { describeTour } from './describeTour';

describeTour(async (app, inspectScreen) => {
  await app.tap('Back');
  await inspectScreen('productions');
  await app.tapFirst('Create');
  await inspectScreen('new-production');
  await app.tap('Cancel');
  await app.tap('About');
  await inspectScreen('about');
  await app.page.evaluate(() => localStorage.clear());
  await app.page.reload();
  await expect(app.getText('No productions yet')).toBeVisible();
  await inspectScreen('first-launch');
});
