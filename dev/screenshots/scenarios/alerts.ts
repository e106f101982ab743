import type { ScenarioContext, Scenarios } from '../types';

import {
  captureWithText,
  goBack,
  pressButton,
  pressRow,
  signInAndSync,
  waitForMessageToHide,
  waitForText,
} from '../steps';

async function openAlerts(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await pressRow(context, t('dashboard:counters.activeAlerts'));
  await page.getByRole('heading', { exact: true, name: t('alerts:title') }).waitFor();
}

export const scenarios: Scenarios = {
  empty: {
    async runSteps(context) {
      const { captureScreen, phone, t } = context;
      await signInAndSync(context, 'supervisor');
      await openAlerts(context);
      await captureScreen('current');
      await phone.receivePush({ alertId: 'x', kind: 'supervisor_alert', visitorName: '' }, true);
      await captureWithText(context, 'review-gone', t('alerts:review.gone.title'));
      await goBack(context);
      await phone.setOffline(true);
      await captureWithText(context, 'offline', t('alerts:outdated.offline.title'));
    },
    seedOptions: { isEmpty: true },
  },
  guard: {
    async runSteps(context) {
      await context.otherUsers.raisePanic('secondGuard');
      await signInAndSync(context);
      await openAlerts(context);
      await context.captureScreen('read-only');
    },
  },
  supervisor: {
    async runSteps(context) {
      const { captureScreen, otherUsers, phone, t } = context;
      await otherUsers.raisePanic('guard');
      await signInAndSync(context, 'supervisor');
      await captureScreen('banner');

      await openAlerts(context);
      await captureScreen('unanswered');
      await pressButton(context, t('alerts:actions.resolve'));
      await captureScreen('confirm');
      await pressButton(context, t('actions.cancel'));
      const action = { kind: 'status', status: 503 } as const;
      phone.network.addRule({ action, target: 'acknowledgePanic', times: 1 });
      await pressButton(context, t('alerts:actions.acknowledge'));
      await waitForText(context, t('alerts:messages.failed'));
      await captureScreen('failed');
      await pressButton(context, t('alerts:actions.acknowledge'));
      await waitForMessageToHide(context, t('alerts:messages.acknowledged'));
      await captureScreen('acknowledged');

      await pressRow(context, 'Priya Nair');
      await captureScreen('review');
      await phone.setOffline(true);
      await captureScreen('review-offline');
      await goBack(context);
      await captureScreen('offline');
    },
  },
};
