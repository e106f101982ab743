import { shortenName } from '@/utils/format';

import type { Scenarios } from '../types';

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

export const scenarios: Scenarios = {
  pending: {
    async runSteps(context) {
      const { captureScreen, community, phone, t } = context;
      const { longName, permanent } = community.passes;
      const failedLabel = t('dashboard:sync.failed', { count: 1 });
      await signInAndSync(context);
      await pressButton(context, t('dashboard:sync.synced'));
      await captureScreen('empty');
      await goBack(context);

      const action = { code: 'invalid-argument', kind: 'error' } as const;
      phone.network.addRule({ action, target: 'admitVisit', times: 1 });
      await phone.setOffline(true);
      await admitPass(context, permanent.qrText);
      await phone.setOffline(false);
      await waitForText(context, failedLabel);
      await phone.setOffline(true);
      await admitPass(context, longName.qrText);
      await waitForMessageToHide(
        context,
        t('gate:admission.admitted', { name: shortenName(longName.visitorName) }),
      );
      await pressButton(context, failedLabel);
      await captureScreen('list');
      await pressRow(context, t('settings:pending.dismiss'));
      await captureScreen('dismiss');
      await pressButton(context, t('actions.cancel'));
      await goBack(context);
      await openTab(context, 'settings');
      await captureScreen('guard');
      await pressRow(context, t('settings:sync.title'));
      await captureWithText(
        context,
        'sync-offline',
        t('settings:sync.results.offline.description'),
      );
    },
  },
  supervisor: {
    async runSteps(context) {
      const { captureScreen, page, phone, t } = context;
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'denied' } });
      await signInAndSync(context, 'supervisor');
      await openTab(context, 'settings');
      await captureScreen('top');
      await page.getByText(/^Gatelight \d/).scrollIntoViewIfNeeded();
      await captureScreen('bottom');
      await pressRow(context, t('settings:appearance.title'));
      await captureScreen('appearance');
      await pressButton(context, t('actions.close'));
      await pressRow(context, t('settings:language.title'));
      await captureScreen('language');
    },
  },
};
