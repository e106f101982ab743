import type { ScenarioContext, Scenarios } from '../types';

import { captureWithText, goBack, openTab, pressButton, pressRow } from '../steps';

/** Captures each screen that depends on the site's data. Starts and ends on the Dashboard. */
async function captureSiteScreens(context: ScenarioContext): Promise<void> {
  const { captureScreen, phone, t } = context;
  await captureScreen('dashboard');
  await pressRow(context, t('dashboard:counters.activeAlerts'));
  await captureScreen('alerts');
  await goBack(context);
  await pressButton(context, t('dashboard:actions.manualEntry'));
  await pressRow(context, t('walkIn:form.unit'));
  await captureScreen('units');
  await pressButton(context, t('actions.close'));
  await pressRow(context, t('expected:title'));
  await captureScreen('expected');
  await goBack(context);
  await goBack(context);
  for (const tab of ['inside', 'history', 'incidents', 'settings'] as const) {
    await openTab(context, tab);
    await captureScreen(tab);
  }
  await pressRow(context, t('watchlist:title'));
  await captureScreen('watchlist');
  await goBack(context);
  await openTab(context, 'dashboard');
  await phone.receivePush({ incidentId: 'x', kind: 'high_severity_incident', title: '' }, true);
  await captureScreen('incident');
  await goBack(context);
}

async function signInWithoutDownload({ community, page, phone }: ScenarioContext): Promise<void> {
  // The pass download and the listeners share one connection, which this leaves unanswered.
  await page.route('**/Listen/**', () => undefined);
  await phone.signIn(community.logins.supervisor);
}

export const scenarios: Scenarios = {
  loading: {
    async runSteps(context) {
      await signInWithoutDownload(context);
      await captureSiteScreens(context);
    },
  },
  offline: {
    async runSteps(context) {
      await signInWithoutDownload(context);
      await context.phone.setOffline(true);
      await captureSiteScreens(context);
    },
  },
  timeout: {
    async runSteps(context) {
      const { t } = context;
      await signInWithoutDownload(context);
      await pressRow(context, t('dashboard:counters.activeAlerts'));
      await captureWithText(context, 'alerts', t('alerts:outdated.failed.title'));
    },
  },
};
