import type { LoginName } from '../seed/types';
import type { ScenarioContext } from './types';

const PANIC_HOLD_MS = 1200;

/** Presses the button named exactly `name`. A sheet's button is last, so it takes precedence. */
export function pressButton({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('button', { exact: true, name }).last().click();
}

/** Presses the first button whose name contains `text`. */
export function pressRow({ page }: ScenarioContext, text: string): Promise<void> {
  return page.getByRole('button', { name: text }).first().click();
}

export function goBack(context: ScenarioContext): Promise<void> {
  return pressButton(context, context.t('actions.back'));
}

export function openTab(
  { page, t }: ScenarioContext,
  tab: 'dashboard' | 'history' | 'incidents' | 'inside' | 'settings',
): Promise<void> {
  return page.getByRole('tab', { name: t(`tabs.${tab}`) }).click();
}

export function waitForText({ page }: ScenarioContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits for the floating message with `title` to appear and then to disappear. */
export async function waitForMessageToHide(
  { page }: ScenarioContext,
  title: string,
): Promise<void> {
  const message = page.getByText(title, { exact: true });
  await message.waitFor();
  await message.waitFor({ state: 'hidden' });
}

/** Captures the screen as `name` once `text` is visible, scrolling to it if necessary. */
export async function captureWithText(
  { captureScreen, page }: ScenarioContext,
  name: string,
  text: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(name);
}

export async function signInAndSync(
  context: ScenarioContext,
  loginName: LoginName = 'guard',
): Promise<void> {
  await context.phone.signIn(context.community.logins[loginName]);
  await waitForText(context, context.t('dashboard:sync.synced'));
}

/** Starts and ends on the Dashboard. */
export async function admitPass(context: ScenarioContext, qrText: string): Promise<void> {
  const { phone, t } = context;
  await pressButton(context, t('dashboard:actions.scan'));
  await phone.scanCode(qrText);
  await pressButton(context, t('gate:actions.admit'));
  await waitForText(context, t('dashboard:actions.manualEntry'));
}

export function holdPanic({ page, phone, t }: ScenarioContext): Promise<void> {
  const control = page.getByRole('button', { exact: true, name: t('panic:title') }).last();
  return phone.holdControl(control, PANIC_HOLD_MS);
}

/** Answers the Auth requests that match `urlPattern` with the error `message`. */
export async function refuseAuthRequests(
  { page }: ScenarioContext,
  urlPattern: RegExp,
  message: string,
): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.fulfill({ json: { error: { message } }, status: 400 }),
  );
}
