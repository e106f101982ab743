import { randomUUID } from 'node:crypto';

import type { Scenarios } from '../types';

import { findRecords, getCollection } from '../../../functions/src/records';

export const scenarios: Scenarios = {
  inside: {
    async run({ admin, capture, community, otherUsers, page, phone, t }) {
      const search = page.getByRole('searchbox', { name: t('visits:inside.search') });
      await phone.signIn(community.logins.guard);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await page.getByRole('tab', { name: t('common:tabs.inside') }).click();
      await capture('list');
      await search.fill('zzz');
      await capture('no-matches');
      await search.fill('');
      await page.getByRole('radio').last().click();
      await capture('overstay');
      await page.getByRole('button', { name: /^Rui Costa/ }).click();
      await capture('exit');

      const [visit] = await findRecords(
        getCollection(admin.firestore, 'visits')
          .where('siteId', '==', community.site.id)
          .where('state', '==', 'inside')
          .where('visitorName', '==', 'Rui Costa'),
      );
      await otherUsers.callFunction('secondGuard', 'closeVisit', {
        exitAt: Date.now(),
        id: randomUUID(),
        visitId: visit?.id ?? '',
      });
      await page.getByRole('button', { name: t('visits:exit.backToInside') }).waitFor();
      await capture('already-exited');
    },
  },
  pending: {
    async run({ capture, community, page, phone, t }) {
      const { qrText, visitorName } = community.passes.longName;
      await phone.signIn(community.logins.guard);
      await page.getByRole('button', { name: t('dashboard:sync.synced') }).waitFor();
      await phone.setOffline(true);
      await page.getByRole('button', { exact: true, name: t('dashboard:actions.scan') }).click();
      await phone.scanCode(qrText);
      await page.getByRole('button', { name: /^Admit/ }).click();
      await page.getByRole('button', { name: t('dashboard:actions.logExit') }).click();
      await capture('list');
      await page.getByRole('button', { name: visitorName }).last().click();
      await capture('exit');
    },
  },
};
