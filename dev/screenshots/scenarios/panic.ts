import type { ScenarioContext, Scenarios } from '../types';

import { findRecords, getCollection } from '../../../functions/src/records';

const HOLD_MS = 1200;

async function holdPanic({ page, phone, t }: ScenarioContext): Promise<void> {
  await phone.hold(page.getByRole('button', { exact: true, name: t('panic:title') }), HOLD_MS);
}

async function waitForHeading({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('heading', { exact: true, name }).waitFor();
}

export const scenarios: Scenarios = {
  delivery: {
    async run(context) {
      const { admin, capture, community, otherUsers, page, phone, t } = context;
      await phone.signIn(community.logins.guard);
      await page.getByText(t('dashboard:sync.synced')).waitFor();
      await page.getByRole('button', { exact: true, name: t('panic:title') }).click();
      await capture('tap');

      await phone.setOffline(true);
      await holdPanic(context);
      await capture('countdown');
      await waitForHeading(context, t('panic:status.queued'));
      await capture('queued');
      await page.getByRole('button', { name: t('actions.back') }).click();
      await capture('queued-banner');

      await page.getByRole('button', { name: t('panic:banner.own') }).click();
      await phone.setOffline(false);
      await page.getByText(t('panic:detail.reached', { count: 2 })).waitFor();
      await capture('sent');

      const alerts = getCollection(admin.firestore, 'panicAlerts');
      const [alert] = await findRecords(alerts.where('siteId', '==', community.site.id));
      const request = { alertId: alert?.id ?? '' };
      await otherUsers.callFunction('supervisor', 'acknowledgePanic', request);
      await waitForHeading(context, t('panic:status.acknowledged'));
      await capture('acknowledged');
      await otherUsers.callFunction('supervisor', 'resolvePanic', request);
      await waitForHeading(context, t('panic:status.resolved'));
      await capture('resolved');
    },
  },
  locked: {
    async run(context) {
      const { admin, capture, community, otherUsers, page, phone, t } = context;
      const { logins } = community;
      for (const { userId } of [logins.supervisor, logins.admin]) {
        await admin.firestore.doc(`devPushFailures/${userId}`).set({ mode: 'undelivered' });
      }
      await phone.signIn(logins.guard);
      await page.getByText(t('dashboard:sync.synced')).waitFor();
      await phone.updateSettings({
        biometrics: 'cancelled',
        permissions: { camera: 'granted', location: 'denied' },
      });
      await phone.runInBackground(360_000);
      await otherUsers.raisePanic('secondGuard');
      await page.getByText(t('panic:banner.locked')).waitFor();
      await capture('banner');

      await holdPanic(context);
      await page.getByText(t('panic:detail.unreached')).waitFor();
      await capture('unreached');
      await page.getByRole('button', { name: t('actions.back') }).click();
      await capture('two-banners');
    },
  },
};
