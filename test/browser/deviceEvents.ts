import type { Page } from '@playwright/test';
import { serializeBackup } from '../../src/store/backupFile';
import { EMPTY_WORKSPACE } from '../../src/store/workspace';

/** Fills localStorage, which backs AsyncStorage, to its quota. */
export function fillStorage(page: Page) {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // The quota is exceeded, so the next iteration tries half as much.
      }
    }
  });
}

export function freeStorage(page: Page) {
  return page.evaluate(() => localStorage.removeItem('filler'));
}

/** Writes `entries` to the key-value store alone, and relaunches the app. */
export async function relaunchWithEntries(page: Page, entries: Record<string, string>) {
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
  await page.reload();
}

/** Drops a file on the page, which stands in for opening it from another app. */
export function receiveFile(page: Page, name: string, text: string) {
  return page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.text], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, text },
  );
}

export function receiveBackup(page: Page, production, fields = {}) {
  return receiveFile(page, 'Backup.json', serializeBackup(production, { ...EMPTY_WORKSPACE, ...fields }));
}
