import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { parseDocument } from '../../src/production/document';
import { serializeDocument } from '../../src/production/serialization';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../../src/ui/tapGuard';

const DOUBLE_TAP_GAP_MS = 150;

/** The summary row that opens each field of a saved change. */
const GROUPS_BY_FIELD = {
  'Cue label': 'Cue',
  'Cue order': 'Cue',
  Section: 'Cue',
  'Window start': 'Window',
  'Window length': 'Window',
};

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the app by roles and visible labels, and counts the taps and keystrokes that it spends. */
export class AppDriver {
  readonly page: Page;
  tapCount = 0;
  keystrokeCount = 0;
  taps = [];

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

  async getCenter(locator: Locator) {
    // A trial click waits until the control is stable and scrolls it into view.
    await locator.click({ trial: true });
    const box = await locator.boundingBox();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** A tap near a recent one waits, as a finger would, so that the app does not take it for a double tap. */
  async waitForTapGuard(point) {
    const nearbyTap = this.taps.findLast(
      ({ x, y }) => Math.hypot(point.x - x, point.y - y) < 2 * DOUBLE_TAP_RADIUS,
    );
    if (nearbyTap) await delay(Math.max(0, nearbyTap.timeMs + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  }

  async tapLocator(locator: Locator) {
    this.tapCount += 1;
    const point = await this.getCenter(locator);
    await this.waitForTapGuard(point);
    await locator.click();
    this.taps.push({ ...point, timeMs: Date.now() });
  }

  /** Clicks one point twice. The events are stamped 150 ms apart, however slowly the machine delivers them. */
  async doubleTapLocator(locator: Locator) {
    const point = await this.getCenter(locator);
    await this.waitForTapGuard(point);
    const session = await this.page.context().newCDPSession(this.page);
    const startMs = Date.now();
    for (const offsetMs of [0, DOUBLE_TAP_GAP_MS]) {
      const event = {
        ...point,
        button: 'left',
        clickCount: 1,
        timestamp: (startMs + offsetMs) / 1000,
      } as const;
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
      await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
      await delay(DOUBLE_TAP_GAP_MS);
    }
    this.taps.push({ ...point, timeMs: Date.now() });
  }

  doubleTap(name: Name, role: Role = 'button') {
    return this.doubleTapLocator(this.getControl(name, role));
  }

  tap(name: Name, role: Role = 'button') {
    return this.tapLocator(this.getControl(name, role));
  }

  tapFirst(name: Name, role: Role = 'button') {
    return this.tapLocator(this.getControl(name, role).first());
  }

  openTab(name: string) {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  openChange(cueLabel: string) {
    return this.tapLocator(this.getChangeRow(cueLabel));
  }

  /** On a tablet the editor is a pane, and "Back" would leave the production. */
  async closeEditor() {
    const closeButton = this.getControl('Close editor');
    await this.getControl('Rehearse').waitFor();
    await ((await closeButton.isVisible()) ? this.tapLocator(closeButton) : this.tap('Back'));
  }

  getSummaryRow(group: string) {
    return this.getControl(new RegExp(`^${group}: `));
  }

  openGroup(group: string) {
    return this.tapLocator(this.getSummaryRow(group));
  }

  /** Taps the summary row or step that holds the field `name`, unless the field is mounted already. */
  async openField(name: string) {
    const group = GROUPS_BY_FIELD[name];
    if (!group && !name.startsWith('Step ')) return;
    const opener = group ? this.getSummaryRow(group) : this.getControl(new RegExp(`^${name}`));
    await this.getField(name).or(opener).first().waitFor();
    if (!(await this.getField(name).isVisible())) await this.tapLocator(opener);
  }

  async fillField(name: string, text: string) {
    await this.openField(name);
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
    await this.tapLocator(this.page.getByRole('button', { name: `${title}, ` }));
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

  async readStoredProductions() {
    const entries = await this.page.evaluate(() => Object.entries(localStorage));
    return entries
      .filter(([key]) => key.startsWith('production:'))
      .map(([, text]) => parseDocument(text).production);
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
