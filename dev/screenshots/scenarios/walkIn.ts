import type { ApprovalRequest } from '@domain';

import type { ScenarioContext, Scenarios } from '../types';

import { findRecords, getCollection, getReference } from '../../../functions/src/records';
import { deleteSiteRecords } from '../../emulators/deleteSiteRecords';
import {
  captureWithText,
  goBack,
  pressButton,
  pressRow,
  signInAndSync,
  waitForText,
} from '../steps';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Santamaría-Villavicencio';

function typeName({ page, t }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('textbox', { name: t('walkIn:form.name') }).fill(name);
}

async function askHost(context: ScenarioContext, name: string, unitLabel: string): Promise<void> {
  const { t } = context;
  await pressButton(context, t('dashboard:actions.manualEntry'));
  await typeName(context, name);
  await pressRow(context, t('walkIn:form.unit'));
  await context.page.getByRole('searchbox').fill(unitLabel);
  await pressRow(context, unitLabel);
  await pressButton(context, t('walkIn:actions.askHost'));
}

async function getRequest(
  { admin, community }: ScenarioContext,
  visitorName: string,
): Promise<ApprovalRequest> {
  const [request] = await findRecords(
    getCollection(admin.firestore, 'approvalRequests')
      .where('siteId', '==', community.site.id)
      .where('visitorName', '==', visitorName),
  );
  if (!request) {
    throw new Error(`no approval request has visitorName ${visitorName}`);
  }
  return request;
}

async function answerRequest(
  context: ScenarioContext,
  visitorName: string,
  decision: 'approved' | 'declined',
): Promise<void> {
  await waitForText(context, context.t('walkIn:states.awaiting'));
  const { id: requestId } = await getRequest(context, visitorName);
  await context.otherUsers.callFunction('resident', 'respondToApproval', { decision, requestId });
  await waitForText(context, context.t(`walkIn:states.${decision}`));
}

export const scenarios: Scenarios = {
  closed: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await askHost(context, 'Daniel Okafor', 'B-110');
      await answerRequest(context, 'Daniel Okafor', 'approved');
      await phone.setOffline(true);
      await phone.controlDevice(({ clock }) => clock.advanceClocks(31 * 60_000));
      await captureWithText(context, 'after-31-minutes', t('walkIn:closed.title'));
    },
  },
  empty: {
    async runSteps(context) {
      const { admin, community, t } = context;
      await deleteSiteRecords(admin.firestore, community.site.id);
      await signInAndSync(context);
      await pressButton(context, t('dashboard:actions.manualEntry'));
      await pressRow(context, t('walkIn:form.unit'));
      await captureWithText(context, 'units', t('walkIn:units.emptyTitle'));
      await pressButton(context, t('actions.close'));
      await pressRow(context, t('expected:title'));
      await captureWithText(context, 'expected', t('expected:emptyTitle'));
    },
    seedOptions: { isEmpty: true },
  },
  form: {
    async runSteps(context) {
      const { captureScreen, community, page, t } = context;
      await signInAndSync(context);
      await pressButton(context, t('dashboard:actions.manualEntry'));
      await captureScreen('blank');
      await pressButton(context, t('walkIn:actions.askHost'));
      await captureScreen('errors');
      await pressRow(context, t('walkIn:form.unit'));
      await captureScreen('units');
      await page.getByRole('searchbox').fill('zzz');
      await captureScreen('units-no-match');
      await pressButton(context, t('actions.close'));
      await typeName(context, 'car');
      await captureScreen('suggestions');
      await pressRow(context, 'Carlos Peña');
      await pressButton(context, t('walkIn:actions.override'));
      await page.getByRole('radio').first().click();
      await captureScreen('override');
      await pressButton(context, t('actions.close'));
      await typeName(context, 'Raul Ibarra');
      await captureScreen('watchlist');
      await pressRow(context, t('expected:title'));
      await captureScreen('expected');
      await context.phone.setOffline(true);
      await page.getByRole('searchbox').fill(community.passes.used.visitorName);
      await captureScreen('expected-offline');
      await context.phone.setOffline(false);
      await page.getByRole('searchbox').fill('zzz');
      await captureScreen('expected-no-match');
      const { visitorName } = community.passes.photoRequired;
      await page.getByRole('searchbox').fill(visitorName);
      await pressRow(context, visitorName);
      await captureScreen('replace');
      await pressButton(context, t('walkIn:replace.confirm'));
      await captureScreen('expected-visitor');
      await pressButton(context, t('walkIn:clear.open'));
      await captureScreen('clear');
    },
  },
  request: {
    async runSteps(context) {
      const { admin, captureScreen, phone, t } = context;
      await signInAndSync(context);
      const releaseRequest = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'requestApproval',
      });
      await askHost(context, 'Daniel Okafor', 'B-110');
      await captureScreen('sending');
      releaseRequest();
      await waitForText(context, t('walkIn:states.awaiting'));
      await captureScreen('awaiting');
      await phone.setOffline(true);
      await captureWithText(context, 'offline', t('walkIn:offlineWait'));
      await phone.setOffline(false);
      await pressButton(context, t('walkIn:actions.cancelRequest'));
      await captureScreen('cancel');
      await pressButton(context, t('walkIn:cancel.keep'));
      const request = await getRequest(context, 'Daniel Okafor');
      const reference = getReference(admin.firestore, 'approvalRequests', request.id);
      await reference.set({ ...request, expiresAt: request.createdAt });
      await waitForText(context, t('walkIn:states.expired'));
      await captureScreen('expired');
      await goBack(context);

      await askHost(context, LONG_NAME, 'A-12');
      await answerRequest(context, LONG_NAME, 'approved');
      await captureScreen('approved');
      await goBack(context);
      await askHost(context, 'Ida Berg', 'C-7');
      await answerRequest(context, 'Ida Berg', 'declined');
      await captureScreen('declined');
      await goBack(context);
      await askHost(context, 'Noor Aziz', 'D-22');
      await waitForText(context, t('walkIn:states.unreachable'));
      await captureScreen('unreachable');
      await goBack(context);
      await captureScreen('dashboard');
    },
  },
};
