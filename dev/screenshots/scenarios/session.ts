import { MINUTE_MS } from '@domain';

import type { ScenarioContext, Scenarios } from '../types';

function pressButton({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function waitForText({ page }: ScenarioContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function startShift(context: ScenarioContext): Promise<void> {
  await context.phone.signIn(context.community.logins.guard);
  await waitForText(context, context.t('dashboard:sync.synced'));
}

async function admitPass(context: ScenarioContext, qrText: string): Promise<void> {
  const { phone, t } = context;
  await pressButton(context, t('dashboard:actions.scan'));
  await phone.scanCode(qrText);
  await pressButton(context, t('gate:actions.admit'));
  await waitForText(context, t('dashboard:actions.manualEntry'));
}

function openTab({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export const scenarios: Scenarios = {
  handover: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      await startShift(context);
      await admitPass(context, community.passes.permanent.qrText);
      await openTab(context, t('tabs.settings'));
      await pressButton(context, t('session:signOut.action'));
      await page
        .getByLabel(t('handover:note.label'))
        .fill('The north barrier sticks, so lift it by hand. A plumber is due at B-204 at 19:00.');
      await capture('form');
      await phone.setOffline(true);
      await pressButton(context, t('session:signOut.action'));
      await waitForText(context, t('session:signOut.blockedWarning'));
      await capture('blocked');
      await pressButton(context, t('session:signOut.stay'));
      await capture('queued');
      await phone.setOffline(false);
      await pressButton(context, t('session:signOut.action'));
      await phone.signIn(community.logins.secondGuard);
      const title = t('handover:received.title', { name: community.logins.guard.displayName });
      await waitForText(context, title);
      await capture('notice');
      await pressButton(context, title);
      await capture('note');
    },
  },
  lock: {
    async run(context) {
      const { capture, community, phone, t } = context;
      await startShift(context);
      await phone.updateSettings({ biometrics: 'cancelled' });
      await phone.runInBackground(6 * MINUTE_MS);
      await waitForText(context, t('session:lock.biometricUnlock'));
      await capture('locked');
      await pressButton(context, t('session:lock.changeGuard'));
      await capture('change-guard');
      await pressButton(context, t('actions.cancel'));
      await phone.updateSettings({ biometrics: 'success' });
      await pressButton(context, t('session:lock.biometricUnlock'));
      await phone.setOffline(true);
      await admitPass(context, community.passes.permanent.qrText);
      await phone.controlDevice(({ clock }) => clock.advanceClocks(11.6 * 3_600_000));
      await phone.runInBackground(0);
      await waitForText(context, t('session:notices.renew'));
      await capture('expiry-warning');
      await pressButton(context, t('session:notices.renew'));
      await capture('renewal');
      await phone.controlDevice(({ clock }) => clock.advanceClocks(3_600_000));
      await waitForText(context, t('session:lock.expired.title'));
      await capture('expired');
    },
  },
  settings: {
    async run(context) {
      const { capture, community, page, phone, t } = context;
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'denied' } });
      await phone.signIn(community.logins.supervisor);
      await waitForText(context, t('dashboard:sync.synced'));
      await openTab(context, t('tabs.settings'));
      await capture('top');
      await page.getByText(/^Gatelight \d/).scrollIntoViewIfNeeded();
      await capture('bottom');
      await pressButton(context, t('settings:appearance.title'));
      await capture('appearance');
      await pressButton(context, t('actions.close'));
      await pressButton(context, t('settings:pending.title'));
      await capture('pending-empty');
      await pressButton(context, t('actions.back'));
      await openTab(context, t('tabs.dashboard'));
      const action = { code: 'invalid-argument', kind: 'error' } as const;
      phone.network.addRule({ action, target: 'admitVisit', times: 1 });
      await admitPass(context, community.passes.permanent.qrText);
      await waitForText(context, t('dashboard:sync.failed', { count: 1 }));
      await phone.setOffline(true);
      await admitPass(context, community.passes.longName.qrText);
      await pressButton(context, t('dashboard:sync.failed', { count: 1 }));
      await capture('pending');
      await pressButton(context, t('settings:pending.dismiss'));
      await capture('dismiss');
    },
  },
  signIn: {
    async run(context) {
      const { admin, capture, community, phone, t } = context;
      const { guard, noSite } = community.logins;
      await waitForText(context, t('session:signIn.subtitle'));
      await capture('empty');
      await phone.submitSignIn(noSite);
      await waitForText(context, t('session:failures.no_site.title'));
      await capture('no-site');
      await phone.controlDevice(({ clock }) => clock.advanceWallClock(-7 * 60_000));
      await startShift(context);
      await waitForText(context, t('session:notices.clockHint'));
      await capture('clock-skew');
      await admin.firestore.doc(`users/${guard.userId}`).update({ disabled: true });
      await waitForText(context, t('session:lock.account_disabled.title'));
      await capture('disabled');
    },
  },
  startup: {
    async run(context) {
      const { capture, phone, t } = context;
      await waitForText(context, t('session:signIn.subtitle'));
      await phone.controlDevice(({ storage }) => storage.setEntries({ 'state:session': '1' }));
      await phone.restart();
      await waitForText(context, t('session:startup.failedTitle'));
      await capture('failed');
      await pressButton(context, t('session:startup.erase'));
      await capture('reset');
    },
  },
};
