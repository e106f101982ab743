import type { Scenarios } from '../types';

export const scenarios: Scenarios = {
  empty: {
    async run({ capture, community, page, phone, t }) {
      await phone.signIn(community.logins.supervisor);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await capture('supervisor');
      await page.getByRole('tab', { name: t('common:tabs.inside') }).click();
      await capture('inside');
    },
    seedOptions: { isEmpty: true },
  },
  firstDownload: {
    async run({ capture, community, page, phone, t }) {
      // The pass download and the listeners share one connection, which this leaves unanswered.
      await page.route('**/Listen/**', () => undefined);
      await phone.signIn(community.logins.guard);
      await capture('loading');
      await phone.setOffline(true);
      await page.getByText(t('dashboard:notDownloaded')).waitFor();
      await capture('offline');
      await page.getByRole('tab', { name: t('common:tabs.inside') }).click();
      await capture('inside-offline');
    },
  },
  guard: {
    async run({ capture, community, page, phone, t }) {
      await phone.signIn(community.logins.guard);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await capture('synced');
      await phone.setOffline(true);
      await capture('offline');

      await page.getByRole('button', { name: t('dashboard:actions.logExit') }).click();
      await page
        .getByRole('button', { name: /^Samuel Osei/ })
        .last()
        .click();
      await page.getByRole('button', { name: t('visits:exit.confirm') }).click();
      await page.getByRole('button', { name: t('dashboard:sync.pending', { count: 1 }) }).waitFor();
      await capture('pending');

      phone.network.addRule({
        action: { code: 'invalid-argument', kind: 'error' },
        target: 'closeVisit',
      });
      await phone.setOffline(false);
      await page.getByRole('button', { name: t('dashboard:sync.failed', { count: 1 }) }).waitFor();
      await capture('failed');
    },
  },
  supervisor: {
    async run({ capture, community, page, phone, t }) {
      await phone.signIn(community.logins.supervisor);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await capture('synced');
    },
  },
};
