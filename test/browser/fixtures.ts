import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

const BUNDLE_PATH_PATTERN = /^\/($|_expo\/static\/|assets\/|favicon\.ico$)/;

/** Every test also fails on a console error or warning, and on any request beyond the app's own bundle. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.stack));
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && violations.push(message.text()),
    );
    page.on('websocket', (socket) => violations.push(`WebSocket to ${socket.url()}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      const isLocal =
        url.protocol === 'blob:' || (url.origin === baseURL && BUNDLE_PATH_PATTERN.test(url.pathname));
      if (!isLocal) violations.push(`Request to ${url}`);
    });
    await page.goto('/');
    await runTest(new AppDriver(page));
    expect(violations).toEqual([]);
  },
});

export { expect };
