import { randomUUID } from 'node:crypto';

import { shortenName } from '@/utils/format';

import type { ScenarioContext, Scenarios } from '../types';

import { findRecords, getCollection, getReference } from '../../../functions/src/records';
import {
  admitPass,
  captureWithText,
  goBack,
  openTab,
  pressButton,
  pressRow,
  signInAndSync,
  waitForMessageToHide,
  waitForText,
} from '../steps';

async function getInsideVisitId(
  { admin, community }: ScenarioContext,
  visitorName: string,
): Promise<string> {
  const [visit] = await findRecords(
    getCollection(admin.firestore, 'visits')
      .where('siteId', '==', community.site.id)
      .where('state', '==', 'inside')
      .where('visitorName', '==', visitorName),
  );
  if (!visit) {
    throw new Error(`no inside visit has visitorName ${visitorName}`);
  }
  return visit.id;
}

export const scenarios: Scenarios = {
  empty: {
    async runSteps(context) {
      const { captureScreen, community, phone, t } = context;
      await signInAndSync(context);
      await openTab(context, 'inside');
      await captureScreen('list');
      await pressButton(context, t('visits:inside.scanToExit'));
      await phone.scanCode(community.passes.single.qrText);
      await captureWithText(context, 'not-inside', t('gate:exit.notInside'));
    },
    seedOptions: { isEmpty: true },
  },
  inside: {
    async runSteps(context) {
      const { admin, captureScreen, otherUsers, page, t } = context;
      const search = page.getByRole('searchbox', { name: t('visits:inside.search') });
      await signInAndSync(context);
      await openTab(context, 'inside');
      await captureScreen('list');
      await search.fill('zzz');
      await captureScreen('no-matches');
      await search.fill('');

      await pressRow(context, 'Samuel Osei');
      const deletedVisitId = await getInsideVisitId(context, 'Samuel Osei');
      await getReference(admin.firestore, 'visits', deletedVisitId).delete();
      await captureWithText(context, 'not-found', t('visits:exit.unknownTitle'));
      await goBack(context);

      await page.getByRole('radio').last().click();
      await captureScreen('overstay');
      await pressRow(context, 'Rui Costa');
      await captureScreen('exit');
      await otherUsers.callFunction('secondGuard', 'closeVisit', {
        exitAt: Date.now(),
        id: randomUUID(),
        visitId: await getInsideVisitId(context, 'Rui Costa'),
      });
      await captureWithText(context, 'already-exited', t('visits:exit.backToInside'));
    },
  },
  unsent: {
    async runSteps(context) {
      const { captureScreen, community, phone, t } = context;
      const { qrText, visitorName } = community.passes.longName;

      async function captureRecords(sendState: 'failed' | 'pending'): Promise<void> {
        await openTab(context, 'inside');
        await captureScreen(`${sendState}-inside`);
        await pressRow(context, visitorName);
        await captureScreen(`${sendState}-exit`);
        await goBack(context);
        await openTab(context, 'history');
        await captureScreen(`${sendState}-history`);
        await pressRow(context, visitorName);
        await captureWithText(context, `${sendState}-event`, t(`history:detail.${sendState}`));
        await goBack(context);
        await openTab(context, 'dashboard');
      }

      await signInAndSync(context);
      await phone.setOffline(true);
      await admitPass(context, qrText);
      await waitForMessageToHide(
        context,
        t('gate:admission.admitted', { name: shortenName(visitorName) }),
      );
      await captureRecords('pending');
      const action = { code: 'invalid-argument', kind: 'error' } as const;
      phone.network.addRule({ action, target: 'admitVisit' });
      await phone.setOffline(false);
      await waitForText(context, t('dashboard:sync.failed', { count: 1 }));
      await captureRecords('failed');
    },
  },
};
