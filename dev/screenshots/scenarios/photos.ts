import type { ScenarioContext, Scenarios } from '../types';

async function pressButton({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function waitForButton({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().waitFor();
}

// A short screen has no recent activity on the Dashboard.
async function openEvent(context: ScenarioContext, visitorName: string): Promise<void> {
  await context.page.getByRole('tab', { name: context.t('tabs.history') }).click();
  await pressButton(context, visitorName);
}

export const scenarios: Scenarios = {
  entry: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      const { qrText, visitorName } = community.passes.photoRequired;
      await phone.signIn(community.logins.guard);
      await pressButton(context, t('dashboard:actions.scan'));
      await phone.scanCode(qrText);
      await phone.updateSettings({ permissions: { camera: 'denied', location: 'granted' } });
      await pressButton(context, t('photos:field.take'));
      await page.getByRole('button', { name: t('actions.openSettings') }).scrollIntoViewIfNeeded();
      await capture('permission');
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'granted' } });
      await pressButton(context, t('photos:field.take'));
      await waitForButton(context, t('photos:view'));
      await capture('taken');
      await pressButton(context, t('photos:view'));
      await capture('viewer');
      await pressButton(context, t('photos:viewer.zoomIn'));
      await capture('zoomed');
      await pressButton(context, t('actions.back'));

      const releaseUpload = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'photoUpload',
      });
      await pressButton(context, t('gate:actions.admit'));
      await openEvent(context, visitorName);
      await waitForButton(context, t('photos:view'));
      await capture('detail');
      await pressButton(context, t('actions.back'));
      releaseUpload();
      await page.getByRole('tab', { name: t('tabs.dashboard') }).click();
      await waitForButton(context, t('dashboard:sync.synced'));

      phone.network.addRule({ action: { kind: 'status', status: 503 }, target: 'photoDownload' });
      await openEvent(context, visitorName);
      await waitForButton(context, t('photos:states.failed.title'));
      await capture('failed');
      await phone.setOffline(true);
      await pressButton(context, t('photos:states.offline.title'));
      await capture('offline');
    },
  },
  several: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      await phone.signIn(community.logins.guard);
      await pressButton(context, t('dashboard:actions.incident'));
      for (const number of [1, 2, 3, 4]) {
        await pressButton(context, t('photos:field.add'));
        await waitForButton(context, t('photos:field.removeNumbered', { number }));
      }
      await page
        .getByText(t('photos:field.limit', { maxCount: 5, photoCount: 4 }))
        .scrollIntoViewIfNeeded();
      await capture('tiles');
    },
  },
};
