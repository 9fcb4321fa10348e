// The built web app in Chromium, against the real server.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { FIRST_STATE } from '@waste/core/device/state';
import { chromium } from 'playwright-core';
import { startTestServer } from '../../server/src/test/test-server.ts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

/** `describe`, or without a browser a skip that says so. CI allows no skip. */
export function describeInBrowser(title, tests) {
  if (chromiumPath || process.env.CI) return describe(title, tests);
  process.stderr.write(`Skipping "${title}": no Chromium on PATH. Install it, or set CHROMIUM_PATH.\n`);
  describe.skip(title, tests);
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: chromiumPath,
    // Only this machine can be reached, whatever a page or the browser itself tries.
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

/** A server that serves the web build, and a browser. Each `newPage` is a new device, which opens `path`. */
export async function startProduct(environment = {}, parts = {}) {
  const webDir = process.env.WASTE_WEB_DIR ?? join(import.meta.dirname, '../../dist/web');
  const server = await startTestServer({ WASTE_WEB_DIR: webDir, ...environment }, parts);
  const browser = await launchBrowser();

  async function newPage({ path = '/', addresses, ...options } = {}) {
    const context = await browser.newContext({
      ...PHONE,
      baseURL: server.url,
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    if (addresses) {
      const household = Object.fromEntries(addresses.map((address) => [address.id, address]));
      await storeDocument(page, JSON.stringify({ ...FIRST_STATE, household, onboarded: true }));
    }
    await page.goto(path);
    return page;
  }

  async function stop() {
    await browser.close();
    await server.stop();
  }
  return { server, newPage, stop };
}

/** Writes the app's stored document, as an earlier visit would have left it. */
export async function storeDocument(page, text) {
  await page.goto('/health');
  await page.evaluate(
    (stored) =>
      new Promise((done) => {
        const opening = indexedDB.open('waste-calendar');
        opening.onupgradeneeded = () => opening.result.createObjectStore('documents');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('documents', 'readwrite');
          transaction.objectStore('documents').put(stored, 'state');
          transaction.oncomplete = done;
        };
      }),
    text,
  );
}

export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

/** Waits until the text shows. Screens beneath the top one stay in the page, hidden. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
