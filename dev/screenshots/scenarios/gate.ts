import type { Scenarios } from '../types';

type Context = Parameters<Scenarios[string]['run']>[0];

function pressButton({ page }: Context, name: string): Promise<void> {
  return page.getByRole('button', { exact: true, name }).last().click();
}

async function openScanner(context: Context): Promise<void> {
  await pressButton(context, context.t('dashboard:actions.scan'));
}

async function signInAndSync({ community, page, phone, t }: Context): Promise<void> {
  await phone.signIn(community.logins.guard);
  await page.getByText(t('dashboard:sync.synced')).waitFor();
}

async function captureWithText(context: Context, name: string, text: string): Promise<void> {
  await context.page.getByText(text).filter({ visible: true }).first().waitFor();
  await context.capture(name);
}

/** Scans `code`, captures the result once `text` shows, and returns to the Scanner. */
async function captureResult(
  context: Context,
  name: string,
  code: string,
  text: string,
): Promise<void> {
  await context.phone.scanCode(code);
  await captureWithText(context, name, text);
  await pressButton(context, context.t('actions.back'));
}

export const scenarios: Scenarios = {
  admissible: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      const { passes } = community;
      const validPass = t('gate:banner.validPass');
      await signInAndSync(context);
      await openScanner(context);
      await captureWithText(context, 'scanner', t('gate:scanner.instruction'));
      await captureResult(context, 'valid', passes.single.qrText, validPass);
      await captureResult(context, 'inside', passes.inside.qrText, validPass);
      await captureResult(context, 'watchlist', passes.watchlisted.qrText, validPass);
      await captureResult(context, 'long-name', passes.longName.qrText, validPass);

      await phone.scanCode(passes.permanent.qrText);
      await page.getByLabel(t('common:visitLabels.plate'), { exact: true }).fill('K');
      await page.getByLabel(t('common:visitLabels.companions'), { exact: true }).fill('21');
      await pressButton(context, t('gate:actions.admit'));
      await captureWithText(context, 'invalid-input', t('gate:vehicle.invalidPlate'));
      await pressButton(context, t('gate:actions.deny'));
      await capture('deny');
      await pressButton(context, t('actions.close'));
      await pressButton(context, t('actions.back'));

      phone.network.addRule({ action: { kind: 'hold' }, target: 'validatePass' });
      await phone.scanCode(passes.photoRequired.qrText);
      await captureWithText(context, 'checking', passes.photoRequired.visitorName);
      await captureWithText(context, 'offline', t('gate:banner.verifiedOffline'));
      await pressButton(context, t('actions.back'));

      await phone.scanCode(passes.temporary.qrText);
      await phone.controlDevice(
        (device) => void device.storage.addFault({ kind: 'full', operation: 'write' }),
      );
      await pressButton(context, t('gate:actions.admit'));
      await captureWithText(context, 'storage-failed', t('gate:admission.storageFailed'));
    },
  },
  camera: {
    async run(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await openScanner(context);
      await pressButton(context, t('gate:scanner.torch'));
      await context.capture('torch');
      await phone.controlDevice((device) => device.scanner.emitError());
      await captureWithText(context, 'error', t('gate:camera.errorTitle'));
      await pressButton(context, t('actions.retry'));
      await phone.runInBackground(1000);
      await captureWithText(context, 'paused', t('gate:camera.pausedTitle'));
      await phone.updateSettings({ permissions: { camera: 'requestable', location: 'granted' } });
      await phone.runInBackground(1000);
      await captureWithText(context, 'requestable', t('gate:camera.requestTitle'));
      await phone.updateSettings({ permissions: { camera: 'denied', location: 'granted' } });
      await phone.runInBackground(1000);
      await captureWithText(context, 'denied', t('gate:camera.deniedTitle'));
    },
  },
  rejected: {
    async run(context) {
      const { community, page, phone, t } = context;
      const { invalidCodes, passes } = community;
      const recorded = t('gate:denial.recorded');
      await signInAndSync(context);
      await openScanner(context);
      await captureResult(context, 'used', passes.used.qrText, recorded);
      await captureResult(context, 'expired', passes.expired.qrText, recorded);
      await captureResult(context, 'not-yet-valid', passes.notYetValid.qrText, recorded);
      await captureResult(context, 'revoked', passes.revoked.qrText, recorded);
      await captureResult(context, 'wrong-site', invalidCodes.foreign.qrText, recorded);

      await pressButton(context, t('gate:scanner.typeCode'));
      await page.getByLabel(t('gate:code.label'), { exact: true }).fill('ABCD-2345');
      await pressButton(context, t('gate:code.check'));
      await captureWithText(context, 'mistyped', recorded);
      await phone.setOffline(true);
      await pressButton(context, t('gate:actions.editCode'));
      await captureWithText(context, 'type-code-offline', t('gate:code.offline'));
      await pressButton(context, t('gate:code.check'));
      await captureWithText(context, 'unverified', t('gate:banner.cantVerifyOffline'));
    },
  },
};
