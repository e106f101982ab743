import type { ScenarioContext, Scenarios } from '../types';

import { captureWithText, goBack, openTab, pressRow, waitForMessageToHide } from '../steps';

async function scrollToButton({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().scrollIntoViewIfNeeded();
}

// A short screen has no recent activity on the Dashboard.
async function openEvent(context: ScenarioContext, visitorName: string): Promise<void> {
  await openTab(context, 'history');
  await pressRow(context, visitorName);
}

export const scenarios: Scenarios = {
  entry: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
      const { qrText, visitorName } = community.passes.photoRequired;
      await phone.signIn(community.logins.guard);
      await pressRow(context, t('dashboard:actions.scan'));
      await phone.scanCode(qrText);
      await phone.updateSettings({ permissions: { camera: 'denied', location: 'granted' } });
      await pressRow(context, t('photos:field.take'));
      await page.getByRole('button', { name: t('actions.openSettings') }).scrollIntoViewIfNeeded();
      await captureScreen('permission');
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'granted' } });
      await pressRow(context, t('photos:field.take'));
      await scrollToButton(context, t('photos:view'));
      await captureScreen('taken');
      await pressRow(context, t('photos:view'));
      await captureScreen('viewer');
      await pressRow(context, t('photos:viewer.zoomIn'));
      await captureScreen('zoomed');
      await goBack(context);

      const releaseUpload = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'photoUpload',
      });
      await pressRow(context, t('gate:actions.admit'));
      await waitForMessageToHide(context, t('gate:admission.admitted', { name: visitorName }));
      await openEvent(context, visitorName);
      await scrollToButton(context, t('photos:view'));
      await captureScreen('detail');
      await goBack(context);
      await openTab(context, 'inside');
      await pressRow(context, visitorName);
      await scrollToButton(context, t('photos:view'));
      await captureScreen('exit');
      await goBack(context);
      releaseUpload();
      await openTab(context, 'dashboard');
      await scrollToButton(context, t('dashboard:sync.synced'));

      phone.network.addRule({ action: { kind: 'status', status: 503 }, target: 'photoDownload' });
      await openEvent(context, visitorName);
      await scrollToButton(context, t('photos:states.failed.title'));
      await captureScreen('failed');
      await phone.setOffline(true);
      await pressRow(context, t('photos:states.offline.title'));
      await captureScreen('offline');
    },
  },
  several: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
      await phone.signIn(community.logins.guard);
      await pressRow(context, t('dashboard:actions.incident'));
      for (const number of [1, 2, 3, 4]) {
        await pressRow(context, t('photos:field.add'));
        await scrollToButton(context, t('photos:field.removeNumbered', { number }));
      }
      await page
        .getByText(t('photos:field.limit', { maxCount: 5, photoCount: 4 }))
        .scrollIntoViewIfNeeded();
      await captureScreen('tiles');
      await phone.controlDevice(({ camera }) => camera.nextCaptures.push({ outcome: 'failed' }));
      await pressRow(context, t('photos:field.add'));
      await captureWithText(context, 'camera-failed', t('photos:problems.failed.message'));
    },
  },
};
