import type { Scenarios } from '../types';

import {
  captureWithText,
  openTab,
  pressButton,
  pressRow,
  signInAndSync,
  waitForMessageToHide,
} from '../steps';

export const scenarios: Scenarios = {
  manage: {
    async runSteps(context) {
      const { captureScreen, phone, t } = context;
      await signInAndSync(context, 'supervisor');
      await openTab(context, 'settings');
      await pressRow(context, t('watchlist:title'));
      await captureScreen('list');

      await pressButton(context, t('watchlist:add.open'));
      await captureScreen('add');
      await pressButton(context, t('watchlist:add.submit'));
      await captureScreen('add-invalid');
      await phone.setOffline(true);
      await captureScreen('add-offline');
      await pressButton(context, t('actions.close'));
      await captureScreen('offline');
      await phone.setOffline(false);

      await pressButton(context, t('watchlist:remove.label', { value: 'XTR-909' }));
      await captureScreen('remove');
      const action = { kind: 'status', status: 503 } as const;
      phone.network.addRule({ action, target: 'removeWatchlistEntry', times: 1 });
      await pressButton(context, t('actions.remove'));
      await captureWithText(context, 'remove-failed', t('watchlist:failures.transient'));
      await pressButton(context, t('actions.remove'));
      await pressButton(context, t('watchlist:remove.label', { value: 'Raúl Ibarra' }));
      await pressButton(context, t('actions.remove'));
      await waitForMessageToHide(context, t('watchlist:remove.removed'));
      await captureWithText(context, 'empty', t('watchlist:emptyTitle'));
    },
  },
};
