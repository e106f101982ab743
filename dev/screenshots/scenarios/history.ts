import { randomUUID } from 'node:crypto';

import type { AccessEvent } from '@domain';

import { DAY_MS, MINUTE_MS } from '@domain';

import type { ScenarioContext, Scenarios } from '../types';

import { getReference } from '../../../functions/src/records';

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

async function openHistory({ page, t }: ScenarioContext): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.history') }).click();
}

async function pressButton({ page }: ScenarioContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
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
    async run(context) {
      const { capture, community, page, phone, t } = context;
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
      await openHistory(context);
      await page.getByRole('button', { name: visitorName }).first().waitFor();
      await capture('rows');
      await pressButton(context, 'Daniel Okafor');
      await capture('override');
      await pressButton(context, t('actions.back'));
      await pressButton(context, visitorName);
      await capture('denied');
    },
  },
  empty: {
    async run(context) {
      await context.phone.signIn(context.community.logins.guard);
      await openHistory(context);
      await context.page.getByText(context.t('history:list.emptyHint')).waitFor();
      await context.capture('log');
      context.phone.network.addRule({ action: { kind: 'hold' }, target: 'channel' });
      await context.page.getByRole('searchbox').fill('marta');
      await context.capture('loading');
      await context.page.getByText(context.t('history:list.failedTitle')).waitFor();
      await context.capture('failed');
    },
    seedOptions: { isEmpty: true },
  },
  list: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      await addEvent(context, { at: Date.now() - 20 * DAY_MS, visitorName: 'Inés de la Peña' });
      await phone.signIn(community.logins.guard);
      await openHistory(context);
      await page.getByRole('heading', { name: t('time.today') }).waitFor();
      await capture('all');
      await scrollToEnd(context);
      await capture('end');
      await page.getByRole('searchbox').fill('pena');
      await page.getByText(t('history:list.end')).waitFor();
      await capture('search');
      await pressButton(context, t('history:filters.date'));
      await capture('dates');
      await page.getByRole('radio', { name: t('history:customRange.title') }).click();
      await capture('range');
      await pressButton(context, t('history:customRange.apply'));
      await page.getByRole('searchbox').fill('nobody');
      await page.getByText(t('history:list.noMatches')).waitFor();
      await capture('no-matches');
      await pressButton(context, t('history:filters.clear'));
      await phone.setOffline(true);
      await page.getByText(t('history:list.offlineMessage')).waitFor();
      await capture('offline');
    },
  },
};
