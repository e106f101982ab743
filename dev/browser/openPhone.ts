import type { Browser, JSHandle, Locator, Page } from 'playwright-core';

import type { Language } from '@/assets/locales';

import type { FakeDeviceControls } from '../fakes/createFakeDevice';
import type { Login } from '../logins';
import type { NetworkConditions } from '../network/createNetworkConditions';
import type { PhoneControls, PhoneSettings } from './types';

import { createNetworkConditions } from '../network/createNetworkConditions';
import { startFaultProxy } from '../network/startFaultProxy';
import { formatPhonePath } from './phoneParameters';

export interface PhoneOptions {
  appearance?: 'dark' | 'light';
  /** The phone's text size setting. */
  fontScale?: number;
  language?: Language;
  viewport?: { height: number; width: number };
}

export interface PhoneDriver {
  close(): Promise<void>;
  /** Runs `action` in the page, so it cannot use variables from the enclosing scope. */
  controlDevice<Result>(action: (device: FakeDeviceControls) => Result): Promise<Result>;
  /** Presses `control` for `durationMs`, as the panic control requires. */
  holdControl(control: Locator, durationMs: number): Promise<void>;
  /** Holds, delays or fails single requests. */
  network: NetworkConditions;
  page: Page;
  /** The uncaught errors and unhandled rejections so far. */
  pageErrors: Error[];
  receivePush(...parameters: Parameters<PhoneControls['receivePush']>): Promise<void>;
  /** Ends the process and starts the app again on the same storage. */
  restartApp(): Promise<void>;
  runInBackground(durationMs: number): Promise<void>;
  /** Waits until a scanner is active. */
  scanCode(text: string): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Resolves when the Sign-in screen has closed. */
  signIn(login: Credentials): Promise<void>;
  /** Fills in and submits the Sign-in form without waiting for the result. */
  submitSignIn(login: Credentials): Promise<void>;
  takeScreenshot(path: string): Promise<void>;
  updateSettings(changes: Partial<PhoneSettings>): Promise<void>;
}

type Credentials = Pick<Login, 'email' | 'password'>;

// The first call of each emulated function starts a process.
const ACTION_TIMEOUT_MS = 20_000;
/** Longer than the app's entrance animations, which take 300 ms. */
const ANIMATION_DELAY_MS = 450;

async function openPage(browser: Browser, options: PhoneOptions): Promise<Page> {
  const { appearance = 'dark', language = 'en' } = options;
  const page = await browser.newPage({
    colorScheme: appearance,
    deviceScaleFactor: 2,
    // Chromium applies text-size-adjust only to a mobile page.
    isMobile: true,
    locale: language,
    viewport: options.viewport ?? { height: 844, width: 390 },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return page;
}

/** Opens the phone page alone, without the panel, behind a fault proxy of its own. */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  options: PhoneOptions = {},
): Promise<PhoneDriver> {
  const page = await openPage(browser, options);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const network = createNetworkConditions();
  const proxy = await startFaultProxy(network);
  const { appearance, fontScale } = options;
  await page.goto(
    serverUrl +
      formatPhonePath({ appearance, fontScale, installationId: 'driver', ports: proxy.ports }),
  );

  const passwordField = page.locator('input[type=password]');
  const getControls = (): Promise<JSHandle<PhoneControls>> => page.evaluateHandle('window.phone');

  async function submitSignIn({ email, password }: Credentials): Promise<void> {
    await page.locator('input[type=email], input[inputmode=email]').fill(email);
    await passwordField.fill(password);
    await passwordField.press('Enter');
  }

  async function updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    await (await getControls()).evaluate((phone, value) => phone.updateSettings(value), changes);
  }

  return {
    async close() {
      await page.close();
      await proxy.close();
    },
    async controlDevice(action) {
      const device = await page.evaluateHandle<FakeDeviceControls>('window.phone.device');
      return device.evaluate(action);
    },
    async holdControl(control, durationMs) {
      await control.hover();
      await page.mouse.down();
      await page.waitForTimeout(durationMs);
      await page.mouse.up();
    },
    network,
    page,
    pageErrors,
    async receivePush(...parameters) {
      await (
        await getControls()
      ).evaluate((phone, values) => phone.receivePush(...values), parameters);
    },
    async restartApp() {
      await page.reload();
    },
    async runInBackground(durationMs) {
      await (
        await getControls()
      ).evaluate((phone, value) => phone.runInBackground(value), durationMs);
    },
    async scanCode(text) {
      const controls = await getControls();
      await page.waitForFunction((phone) => phone.device.scanner.isActive(), controls);
      await controls.evaluate((phone, value) => phone.device.scanner.emitCode(value), text);
    },
    async setOffline(isOffline) {
      network.setMode(isOffline ? 'offline' : 'online');
      await updateSettings({ isConnected: !isOffline });
    },
    async signIn(login) {
      await submitSignIn(login);
      await passwordField.waitFor({ state: 'hidden' });
    },
    submitSignIn,
    async takeScreenshot(path) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path });
    },
    updateSettings,
  };
}
