import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { serializeDocument } from '../../src/production/document';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the app by roles and visible labels, and counts the taps and keystrokes that it spends. */
export class AppDriver {
  readonly page: Page;
  tapCount = 0;
  keystrokeCount = 0;

  constructor(page: Page) {
    this.page = page;
  }

  getControl(name: Name, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(name: string) {
    return this.getControl(name, 'textbox');
  }

  /** Excludes screens that are mounted behind the current one. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  getChangeRow(cueLabel: string, role: Role = 'button') {
    return this.getControl(new RegExp(`^${cueLabel}, `), role);
  }

  getOption(groupName: string, name: Name, role: Role = 'radio') {
    return this.getControl(groupName, 'group').getByRole(role, { name, exact: true });
  }

  async tapLocator(locator: Locator) {
    this.tapCount += 1;
    await locator.click();
  }

  tap(name: Name, role: Role = 'button') {
    return this.tapLocator(this.getControl(name, role));
  }

  openTab(name: string) {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  openChange(cueLabel: string) {
    return this.tapLocator(this.getChangeRow(cueLabel));
  }

  async fillField(name: string, text: string) {
    const field = this.getField(name);
    if (!(await field.evaluate((element) => element === document.activeElement))) this.tapCount += 1;
    this.keystrokeCount += text.length;
    await field.fill(text);
  }

  resetCounts() {
    this.tapCount = 0;
    this.keystrokeCount = 0;
  }

  async createProduction(title: string) {
    await this.tap('Create');
    await this.fillField('Title', title);
    await this.tap('Create');
    await expect(this.getText('Add your first quick change')).toBeVisible();
  }

  async openProduction(title: string) {
    await this.page.getByRole('button', { name: `${title}, ` }).click();
    await expect(this.getControl('Production menu')).toBeVisible();
  }

  async reloadAndOpen(title: string) {
    await this.page.reload();
    await this.openProduction(title);
  }

  async seedProduction(production) {
    await this.page.evaluate(
      ([key, text]) => localStorage.setItem(key, text),
      [`production:${production.id}`, serializeDocument(production)],
    );
    await this.reloadAndOpen(production.title);
  }

  readStoredProductions() {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('production:'))
        .map(([, text]) => JSON.parse(text)),
    );
  }

  async addStep(number: number, description: string, seconds: string) {
    await this.tap('Add step');
    await this.fillField(`Step ${number} description`, description);
    await this.fillField(`Step ${number} seconds`, seconds);
  }

  /** Selecting the file in the system's picker counts as a tap. */
  async pickFile(buttonName: string, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(buttonName)]);
    this.tapCount += 1;
    await chooser.setFiles(file);
  }

  async downloadFile(buttonName: Name) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(buttonName)]);
    return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }

  async dragByTouch(locator: Locator, deltaX: number, deltaY: number) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const getPoints = (fraction: number) => [
      { x: box.x + box.width / 2 + deltaX * fraction, y: box.y + box.height / 2 + deltaY * fraction },
    ];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
    // A finger rests before it moves, and a press starts only after a short delay.
    await this.page.waitForTimeout(400);
    for (let step = 1; step <= 20; step += 1)
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getPoints(step / 20),
      });
    await this.page.waitForTimeout(200);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
