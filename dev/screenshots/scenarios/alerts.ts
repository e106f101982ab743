import type { ScenarioContext, Scenarios } from '../types';

async function openAlerts({ page, t }: ScenarioContext): Promise<void> {
  await page.getByText(t('dashboard:sync.synced')).waitFor();
  await page.getByRole('button', { name: t('dashboard:counters.activeAlerts') }).click();
  await page.getByRole('heading', { exact: true, name: t('alerts:title') }).waitFor();
}

export const scenarios: Scenarios = {
  empty: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      await phone.signIn(community.logins.supervisor);
      await openAlerts(context);
      await capture('current');
      await phone.setOffline(true);
      await page.getByRole('heading', { name: t('alerts:outdated.offline.title') }).waitFor();
      await capture('offline');
    },
    seedOptions: { isEmpty: true },
  },
  guard: {
    async run(context) {
      const { capture, community, otherUsers, phone } = context;
      await otherUsers.raisePanic('secondGuard');
      await phone.signIn(community.logins.guard);
      await openAlerts(context);
      await capture('read-only');
    },
  },
  supervisor: {
    async run(context) {
      const { capture, community, otherUsers, page, phone, t } = context;
      const pressButton = (name: RegExp | string): Promise<void> =>
        page.getByRole('button', { exact: true, name }).click();
      await otherUsers.raisePanic('guard');
      await phone.signIn(community.logins.supervisor);
      await page.getByText(t('dashboard:sync.synced')).waitFor();
      await capture('banner');

      await openAlerts(context);
      await capture('unanswered');
      await pressButton(t('alerts:actions.resolve'));
      await capture('confirm');
      await pressButton(t('actions.cancel'));
      await pressButton(t('alerts:actions.acknowledge'));
      const message = page.getByText(t('alerts:messages.acknowledged'));
      await message.waitFor();
      await message.waitFor({ state: 'hidden' });
      await capture('acknowledged');

      await pressButton(/Priya Nair/);
      await capture('review');
      await phone.setOffline(true);
      await capture('review-offline');
      await pressButton(t('actions.back'));
      await capture('offline');
    },
  },
};
