import type { Browser } from 'playwright-core';

import type { PhoneDriver, PhoneOptions } from './openPhone';

import { bundlePreview } from './bundlePreview';
import { launchChromium } from './launchChromium';
import { openPhone } from './openPhone';
import { servePreview } from './servePreview';

export interface BrowserPreview {
  browser: Browser;
  /** Close each phone first. */
  close(): Promise<void>;
  /** Each phone has its own storage and its own fault proxy. */
  openPhone(options?: PhoneOptions): Promise<PhoneDriver>;
}

/** Builds the preview, serves it on a free port and starts Chromium. The emulators must be running. */
export async function startBrowserPreview({ isProduction = true } = {}): Promise<BrowserPreview> {
  const bundle = await bundlePreview({ isProduction });
  // The output stays in memory, and nothing is rebuilt.
  await bundle.dispose();
  const browser = await launchChromium();
  const server = await servePreview(bundle);

  return {
    browser,
    async close() {
      await browser.close();
      await server.close();
    },
    openPhone: (options) => openPhone(browser, server.url, options),
  };
}
