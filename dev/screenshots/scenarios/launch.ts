import type { Scenarios } from '../types';

import {
  captureWithText,
  pressButton,
  refuseAuthRequests,
  signInAndSync,
  waitForText,
} from '../steps';

export const scenarios: Scenarios = {
  crash: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await phone.controlDevice(({ scanner }) => {
        Object.defineProperty(scanner, 'hasTorch', {
          get() {
            throw new Error('hasTorch is unreadable');
          },
        });
      });
      await pressButton(context, t('dashboard:actions.scan'));
      await captureWithText(context, 'restart', t('session:crash.title'));
    },
  },
  form: {
    async runSteps(context) {
      const { captureScreen, community, phone, t } = context;
      const { guard, noSite } = community.logins;
      await captureWithText(context, 'empty', t('session:signIn.subtitle'));
      await phone.submitSignIn({ email: 'daniel', password: '' });
      await captureWithText(context, 'invalid', t('session:form.passwordRequired'));

      const releaseRequest = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'signInWithPassword',
      });
      await phone.submitSignIn({ ...guard, password: 'mistyped' });
      await captureScreen('submitting');
      releaseRequest();
      await captureWithText(context, 'wrong', t('session:failures.wrong_credentials.title'));
      await phone.submitSignIn(noSite);
      await captureWithText(context, 'no-site', t('session:failures.no_site.title'));
      await phone.setOffline(true);
      await phone.submitSignIn(guard);
      await captureWithText(context, 'offline', t('session:failures.no_connection.title'));
      await phone.setOffline(false);
      await refuseAuthRequests(context, /signInWithPassword/, 'TOO_MANY_ATTEMPTS_TRY_LATER');
      await phone.submitSignIn(guard);
      await captureWithText(context, 'throttled', t('session:failures.too_many_attempts.title'));
    },
  },
  startup: {
    async runSteps(context) {
      const { captureScreen, phone, t } = context;
      await waitForText(context, t('session:signIn.subtitle'));
      await phone.controlDevice(({ storage }) => storage.setEntries({ 'state:session': '1' }));
      await phone.restartApp();
      await captureWithText(context, 'failed', t('session:startup.failedTitle'));
      await pressButton(context, t('session:startup.erase'));
      await captureScreen('reset');
      await pressButton(context, t('actions.cancel'));
      await phone.controlDevice(
        ({ storage }) => void storage.addFault({ kind: 'hold', operation: 'read' }),
      );
      await pressButton(context, t('actions.retry'));
      await captureScreen('loading');
    },
  },
};
