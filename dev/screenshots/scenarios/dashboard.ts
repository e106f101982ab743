import type { Scenarios } from '../types';

import { updateUser } from '../../../admin/operations/updateUser';
import {
  admitPass,
  captureWithText,
  pressButton,
  pressRow,
  refuseAuthRequests,
  signInAndSync,
  waitForMessageToHide,
} from '../steps';

export const scenarios: Scenarios = {
  admitted: {
    async runSteps(context) {
      await signInAndSync(context);
      await admitPass(context, context.community.passes.longName.qrText);
      await context.captureScreen('long-name');
    },
  },
  empty: {
    async runSteps(context) {
      await signInAndSync(context);
      await context.captureScreen('guard');
    },
    seedOptions: { isEmpty: true },
  },
  guard: {
    async runSteps(context) {
      const { captureScreen, phone, t } = context;
      await signInAndSync(context);
      await captureScreen('synced');
      await phone.setOffline(true);
      await captureScreen('offline');

      await pressButton(context, t('dashboard:actions.logExit'));
      await pressRow(context, 'Samuel Osei');
      await pressButton(context, t('visits:exit.confirm'));
      await captureWithText(context, 'pending', t('dashboard:sync.pending', { count: 1 }));

      phone.network.addRule({
        action: { code: 'invalid-argument', kind: 'error' },
        target: 'closeVisit',
      });
      await phone.setOffline(false);
      await captureWithText(context, 'failed', t('dashboard:sync.failed', { count: 1 }));
    },
  },
  paused: {
    async runSteps(context) {
      const { community, phone, t } = context;
      const { qrText, visitorName } = community.passes.single;
      await signInAndSync(context);
      await phone.setOffline(true);
      await admitPass(context, qrText);
      await waitForMessageToHide(context, t('gate:admission.admitted', { name: visitorName }));
      await refuseAuthRequests(context, /\/v1\/token/, 'TOKEN_EXPIRED');
      const action = { code: 'unauthenticated', kind: 'error' } as const;
      phone.network.addRule({ action, target: 'admitVisit' });
      await phone.setOffline(false);
      await captureWithText(context, 'needs-password', t('session:notices.passwordTitle'));
    },
  },
  revoked: {
    async runSteps(context) {
      const { admin, community, t } = context;
      await signInAndSync(context);
      await refuseAuthRequests(context, /\/v1\/token/, 'TOKEN_EXPIRED');
      // A new role makes the app refresh its token.
      await updateUser(admin, community.logins.guard.userId, { role: 'supervisor' });
      await captureWithText(context, 'sync-paused', t('dashboard:sync.needs_password'));
    },
  },
  supervisor: {
    async runSteps(context) {
      await signInAndSync(context, 'supervisor');
      await context.captureScreen('synced');
    },
  },
};
