import { MINUTE_MS } from '@domain';

import type { Scenarios } from '../types';

import {
  admitPass,
  captureWithText,
  openTab,
  pressButton,
  pressRow,
  signInAndSync,
  waitForMessageToHide,
  waitForText,
} from '../steps';

export const scenarios: Scenarios = {
  account: {
    async runSteps(context) {
      const { admin, community, phone, t } = context;
      await waitForText(context, t('session:signIn.subtitle'));
      await phone.controlDevice(({ clock }) => clock.advanceWallClock(-7 * 60_000));
      await signInAndSync(context);
      await captureWithText(context, 'clock-skew', t('session:notices.clockHint'));
      await admin.firestore
        .doc(`users/${community.logins.guard.userId}`)
        .update({ disabled: true });
      await captureWithText(context, 'disabled', t('session:lock.account_disabled.title'));
    },
  },
  handover: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
      const { qrText, visitorName } = community.passes.permanent;
      await signInAndSync(context);
      await admitPass(context, qrText);
      await waitForMessageToHide(context, t('gate:admission.admitted', { name: visitorName }));
      await openTab(context, 'settings');
      await pressRow(context, t('session:signOut.action'));
      await captureScreen('figures');
      await page
        .getByLabel(t('handover:note.label'))
        .fill('The north barrier sticks, so lift it by hand. A plumber is due at B-204 at 19:00.');
      await captureScreen('form');
      await phone.setOffline(true);
      await pressButton(context, t('session:signOut.action'));
      await captureWithText(context, 'blocked', t('session:signOut.blockedWarning'));
      await pressButton(context, t('session:signOut.stay'));
      await captureScreen('queued');
      await phone.setOffline(false);
      await pressButton(context, t('session:signOut.action'));
      await waitForMessageToHide(context, t('session:signOut.success'));
      await phone.signIn(community.logins.secondGuard);
      const title = t('handover:received.title', { name: community.logins.guard.displayName });
      await captureWithText(context, 'notice', title);
      await pressRow(context, title);
      await captureScreen('note');
    },
  },
  lock: {
    async runSteps(context) {
      const { captureScreen, community, page, phone, t } = context;
      await signInAndSync(context);
      await phone.updateSettings({ biometrics: 'cancelled' });
      await phone.runInBackground(6 * MINUTE_MS);
      await captureWithText(context, 'locked', t('session:lock.biometricUnlock'));
      await pressButton(context, t('session:lock.changeGuard'));
      await captureScreen('change-guard');
      await pressButton(context, t('actions.cancel'));
      await phone.updateSettings({ biometrics: 'failed' });
      await pressButton(context, t('session:lock.biometricUnlock'));
      await captureWithText(context, 'biometrics-failed', t('session:lock.biometricFailed'));
      await page.getByLabel(t('session:form.password'), { exact: true }).fill('mistyped');
      await pressButton(context, t('session:lock.unlock'));
      await captureWithText(
        context,
        'wrong-password',
        t('session:failures.wrong_password.message'),
      );
      await phone.updateSettings({ biometrics: 'success' });
      await pressButton(context, t('session:lock.biometricUnlock'));

      const { qrText, visitorName } = community.passes.permanent;
      await phone.setOffline(true);
      await admitPass(context, qrText);
      await waitForMessageToHide(context, t('gate:admission.admitted', { name: visitorName }));
      await phone.controlDevice(({ clock }) => clock.advanceClocks(11.6 * 3_600_000));
      await phone.runInBackground(0);
      await captureWithText(context, 'expiry-warning', t('session:notices.expiryHint'));
      await pressButton(context, t('session:notices.renew'));
      await captureScreen('renewal');
      await phone.controlDevice(({ clock }) => clock.advanceClocks(3_600_000));
      await captureWithText(context, 'expired', t('session:lock.expired.title'));
    },
  },
};
