import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { test as baseTest } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';

export const BUNDLE_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

const PAGE_PATHS = ['/', '/sign-in'];

function isBundleUrl({ pathname }) {
  return PAGE_PATHS.includes(pathname) || /^\/(_expo|assets)\//.test(pathname);
}

// Like an installed app, the bundle also loads while the device is offline.
function serveBundleFile(route) {
  const { pathname } = new URL(route.request().url());
  const fileName = PAGE_PATHS.includes(pathname) ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: join(BUNDLE_DIRECTORY, fileName) });
}

/** Adds the real API as `server`, and `openDevice()`, which returns a new device's page. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, runTest) {
    const server = await startTestServer();
    await runTest(server);
    await server.stop();
  },

  async openDevice({ browser, server }, runTest) {
    const contexts = [];
    await runTest(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.route(isBundleUrl, serveBundleFile);
      const page = await context.newPage();
      await page.goto(server.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
