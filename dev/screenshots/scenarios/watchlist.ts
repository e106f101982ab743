import type { Scenarios } from '../types';

export const scenarios: Scenarios = {
  manage: {
    async run({ capture, community, page, phone, t }) {
      const clickButton = (name: string): Promise<void> =>
        page.getByRole('button', { exact: true, name }).click();
      await phone.signIn(community.logins.supervisor);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
      await page.getByRole('button', { name: t('watchlist:title') }).click();
      await capture('list');

      await clickButton(t('watchlist:add.open'));
      await capture('add');
      await clickButton(t('watchlist:add.submit'));
      await capture('add-invalid');
      await phone.setOffline(true);
      await capture('add-offline');
      await clickButton(t('common:actions.close'));
      await capture('offline');
      await phone.setOffline(false);

      await clickButton(t('watchlist:remove.label', { value: 'XTR-909' }));
      await capture('remove');
      await clickButton(t('common:actions.remove'));
      await clickButton(t('watchlist:remove.label', { value: 'Raúl Ibarra' }));
      await clickButton(t('common:actions.remove'));
      await page.getByText(t('watchlist:emptyTitle')).waitFor();
      await capture('empty');
    },
  },
  warning: {
    async run({ capture, community, page, phone, t }) {
      await phone.signIn(community.logins.guard);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await page.getByRole('button', { exact: true, name: t('dashboard:actions.scan') }).click();
      await phone.scanCode(community.passes.watchlisted.qrText);
      await page.getByRole('heading', { name: t('watchlist:warning.title') }).waitFor();
      await capture('pass-result');
    },
  },
};
