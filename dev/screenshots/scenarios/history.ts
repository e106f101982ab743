import { randomUUID } from 'node:crypto';

import type { AccessEvent } from '@domain';

import { DAY_MS, formatPhotoKey, MINUTE_MS } from '@domain';

import type { ScenarioContext, Scenarios } from '../types';

import { getReference } from '../../../functions/src/records';
import { captureWithText, goBack, openTab, pressRow, signInAndSync } from '../steps';

async function addEvent(
  { admin, community }: ScenarioContext,
  fields: Partial<AccessEvent>,
): Promise<void> {
  const id = randomUUID();
  await getReference(admin.firestore, 'accessEvents', id).set({
    at: Date.now(),
    guardId: community.logins.secondGuard.userId,
    guardName: community.logins.secondGuard.displayName,
    id,
    movement: 'entry',
    siteId: community.site.id,
    unitLabel: 'B-110',
    visitorName: 'Daniel Okafor',
    ...fields,
  });
}

async function scrollToEnd({ page, t }: ScenarioContext): Promise<void> {
  const scrollTimer = setInterval(() => void page.mouse.wheel(0, 2000), 200);
  try {
    await page.getByTestId('history-list').hover();
    await page.getByText(t('history:list.end')).waitFor();
  } finally {
    clearInterval(scrollTimer);
  }
  await page.mouse.wheel(0, 100_000);
}

export const scenarios: Scenarios = {
  detail: {
    async runSteps(context) {
      const { captureScreen, community, page, phone } = context;
      await addEvent(context, {
        approval: 'override',
        at: Date.now() - 2 * MINUTE_MS,
        companions: 1,
        note: 'The host confirmed by phone. Delivering a sofa to the back entrance.',
        plate: 'TRK-9041',
        receivedAt: Date.now(),
        verifiedOffline: true,
        watchlistNote: 'Checked the ID: a different person with the same name.',
      });
      const { visitorName } = community.passes.longName;
      await addEvent(context, { movement: 'denied', reason: 'identity_mismatch', visitorName });
      await phone.signIn(community.logins.guard);
      await openTab(context, 'history');
      await page.getByRole('button', { name: visitorName }).first().waitFor();
      await captureScreen('rows');
      await pressRow(context, 'Daniel Okafor');
      await captureScreen('override');
      await goBack(context);
      await pressRow(context, visitorName);
      await captureScreen('denied');
    },
  },
  empty: {
    async runSteps(context) {
      await context.phone.signIn(context.community.logins.guard);
      await openTab(context, 'history');
      await context.page.getByText(context.t('history:list.emptyHint')).waitFor();
      await context.captureScreen('log');
      context.phone.network.addRule({ action: { kind: 'hold' }, target: 'channel' });
      await context.page.getByRole('searchbox').fill('marta');
      await context.captureScreen('loading');
      await context.page.getByText(context.t('history:list.failedTitle')).waitFor();
      await context.captureScreen('failed');
    },
    seedOptions: { isEmpty: true },
  },
  list: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
      await addEvent(context, { at: Date.now() - 20 * DAY_MS, visitorName: 'Inés de la Peña' });
      await phone.signIn(community.logins.guard);
      await openTab(context, 'history');
      await page.getByRole('heading', { name: t('time.today') }).waitFor();
      await captureScreen('all');
      await scrollToEnd(context);
      await captureScreen('end');
      await page.getByRole('searchbox').fill('pena');
      await page.getByText(t('history:list.end')).waitFor();
      await captureScreen('search');
      await pressRow(context, t('history:filters.date'));
      await captureScreen('dates');
      await page.getByRole('radio', { name: t('history:customRange.title') }).click();
      await captureScreen('range');
      await pressRow(context, t('history:customRange.apply'));
      await page.getByRole('searchbox').fill('nobody');
      await page.getByText(t('history:list.noMatches')).waitFor();
      await captureScreen('no-matches');
      await pressRow(context, t('history:filters.clear'));
      await phone.setOffline(true);
      await page.getByText(t('history:list.offlineMessage')).waitFor();
      await captureScreen('offline');
    },
  },
  photo: {
    async runSteps(context) {
      const { community, page, phone, t } = context;
      const { userId } = community.logins.secondGuard;
      const photoKey = formatPhotoKey({ photoId: randomUUID(), siteId: community.site.id, userId });
      await addEvent(context, { photoKey });
      await signInAndSync(context);
      await openTab(context, 'history');
      const releaseRequest = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'createPhotoDownloadUrl',
      });
      await pressRow(context, 'Daniel Okafor');
      await page.getByLabel(t('photos:states.loading')).first().scrollIntoViewIfNeeded();
      await context.captureScreen('loading');
      releaseRequest();
      await captureWithText(context, 'not-uploaded', t('photos:states.not_uploaded.short'));
    },
  },
};
