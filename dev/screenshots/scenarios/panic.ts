import type { ScenarioContext, Scenarios } from '../types';

import { findRecords, getCollection } from '../../../functions/src/records';
import { captureWithText, goBack, holdPanic, pressButton, signInAndSync } from '../steps';

async function waitForHeading({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('heading', { exact: true, name }).waitFor();
}

export const scenarios: Scenarios = {
  delivery: {
    async runSteps(context) {
      const { admin, captureScreen, community, otherUsers, page, phone, t } = context;
      await signInAndSync(context);
      await page.getByRole('button', { exact: true, name: t('panic:title') }).click();
      await captureScreen('tap');

      await phone.setOffline(true);
      await holdPanic(context);
      await captureScreen('countdown');
      await waitForHeading(context, t('panic:status.queued'));
      await captureScreen('queued');
      await goBack(context);
      await captureScreen('queued-banner');

      await page.getByRole('button', { name: t('panic:banner.own') }).click();
      await phone.setOffline(false);
      await page.getByText(t('panic:detail.reached', { count: 2 })).waitFor();
      await captureScreen('sent');

      const alerts = getCollection(admin.firestore, 'panicAlerts');
      const [alert] = await findRecords(alerts.where('siteId', '==', community.site.id));
      const request = { alertId: alert?.id ?? '' };
      await otherUsers.callFunction('supervisor', 'acknowledgePanic', request);
      await waitForHeading(context, t('panic:status.acknowledged'));
      await captureScreen('acknowledged');
      await otherUsers.callFunction('supervisor', 'resolvePanic', request);
      await waitForHeading(context, t('panic:status.resolved'));
      await captureScreen('resolved');
    },
  },
  locked: {
    async runSteps(context) {
      const { admin, captureScreen, community, otherUsers, page, phone, t } = context;
      const { logins } = community;
      for (const { userId } of [logins.supervisor, logins.admin]) {
        await admin.firestore.doc(`devPushFailures/${userId}`).set({ mode: 'undelivered' });
      }
      await signInAndSync(context);
      await phone.updateSettings({
        biometrics: 'cancelled',
        permissions: { camera: 'granted', location: 'denied' },
      });
      await phone.runInBackground(360_000);
      await otherUsers.raisePanic('secondGuard');
      await page.getByText(t('panic:banner.locked')).waitFor();
      await captureScreen('banner');

      await holdPanic(context);
      await page.getByText(t('panic:detail.unreached')).waitFor();
      await captureScreen('unreached');
      await goBack(context);
      await captureScreen('two-banners');
    },
  },
  paused: {
    async runSteps(context) {
      const { admin, captureScreen, community, phone, t } = context;
      await signInAndSync(context);
      await holdPanic(context);
      await pressButton(context, t('actions.cancel'));
      await captureWithText(context, 'cancelled', t('panic:countdown.cancelled'));

      phone.network.addRule({ action: { kind: 'hold' }, target: 'commit' });
      await holdPanic(context);
      await waitForHeading(context, t('panic:status.sending'));
      await captureScreen('sending');
      await admin.firestore
        .doc(`users/${community.logins.guard.userId}`)
        .update({ disabled: true });
      await waitForHeading(context, t('panic:status.paused'));
      await captureScreen('not-sent');
    },
  },
};
