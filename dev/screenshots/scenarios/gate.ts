import type { ScenarioContext, Scenarios } from '../types';

import {
  captureWithText,
  goBack,
  pressButton,
  signInAndSync,
  waitForMessageToHide,
  waitForText,
} from '../steps';

async function openScanner(context: ScenarioContext): Promise<void> {
  await pressButton(context, context.t('dashboard:actions.scan'));
}

/** Scans `code`, captures the result once `text` shows, and returns to the Scanner. */
async function captureResult(
  context: ScenarioContext,
  name: string,
  code: string,
  text: string,
): Promise<void> {
  await context.phone.scanCode(code);
  await waitForText(context, text);
  await context.captureScreen(name);
  await goBack(context);
}

export const scenarios: Scenarios = {
  admissible: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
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
      await captureScreen('deny');
      await pressButton(context, t('panic:title'));
      await captureWithText(context, 'message-in-sheet', t('panic:control.tapHint'));
      await waitForMessageToHide(context, t('panic:control.tapHint'));
      await pressButton(context, t('actions.close'));
      await goBack(context);

      phone.network.addRule({ action: { kind: 'hold' }, target: 'validatePass' });
      await phone.scanCode(passes.photoRequired.qrText);
      await captureWithText(context, 'checking', passes.photoRequired.visitorName);
      await captureWithText(context, 'offline', t('gate:banner.verifiedOffline'));
      await goBack(context);

      await phone.scanCode(passes.temporary.qrText);
      await phone.controlDevice(
        (device) => void device.storage.addFault({ kind: 'full', operation: 'write' }),
      );
      await pressButton(context, t('gate:actions.admit'));
      await captureWithText(context, 'storage-failed', t('gate:admission.storageFailed'));
    },
  },
  camera: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await openScanner(context);
      await pressButton(context, t('gate:scanner.torch'));
      await context.captureScreen('torch');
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
    async runSteps(context) {
      const { community, page, phone, t } = context;
      const { invalidCodes, passes } = community;
      const recorded = t('gate:denial.recorded');
      await signInAndSync(context);
      await openScanner(context);
      await captureResult(context, 'used', passes.used.qrText, recorded);
      await captureResult(context, 'expired', passes.expired.qrText, recorded);
      await captureResult(context, 'not-yet-valid', passes.notYetValid.qrText, recorded);
      await captureResult(context, 'revoked', passes.revoked.qrText, recorded);
      await captureResult(context, 'forged', invalidCodes.forged.qrText, recorded);
      await captureResult(context, 'wrong-site', invalidCodes.foreign.qrText, recorded);

      await pressButton(context, t('gate:scanner.typeCode'));
      await context.captureScreen('type-code');
      await page.getByLabel(t('gate:code.label'), { exact: true }).fill('ABC');
      await pressButton(context, t('gate:code.check'));
      await captureWithText(context, 'short-code', t('gate:code.wrongLength', { length: 3 }));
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
