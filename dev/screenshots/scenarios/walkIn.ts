import type { ApprovalRequest } from '@domain';

import type { ScenarioContext, Scenarios } from '../types';

import { findRecords, getCollection, getReference } from '../../../functions/src/records';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Santamaría-Villavicencio';

function clickButton({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function waitForText({ page }: ScenarioContext, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

function typeName({ page, t }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('textbox', { name: t('walkIn:form.name') }).fill(name);
}

async function signIn(context: ScenarioContext): Promise<void> {
  await context.phone.signIn(context.community.logins.guard);
  await waitForText(context, context.t('dashboard:sync.synced'));
}

async function askHost(context: ScenarioContext, name: string, unitLabel: string): Promise<void> {
  const { t } = context;
  await clickButton(context, t('dashboard:actions.manualEntry'));
  await typeName(context, name);
  await clickButton(context, t('walkIn:form.unit'));
  await context.page.getByRole('searchbox').fill(unitLabel);
  await clickButton(context, unitLabel);
  await clickButton(context, t('walkIn:actions.askHost'));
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
  form: {
    async run(context) {
      const { capture, community, page, t } = context;
      await signIn(context);
      await clickButton(context, t('dashboard:actions.manualEntry'));
      await clickButton(context, t('walkIn:actions.askHost'));
      await capture('errors');
      await clickButton(context, t('walkIn:form.unit'));
      await capture('units');
      await clickButton(context, t('actions.close'));
      await typeName(context, 'car');
      await capture('suggestions');
      await clickButton(context, 'Carlos Peña');
      await clickButton(context, t('walkIn:actions.override'));
      await page.getByRole('radio').first().click();
      await capture('override');
      await clickButton(context, t('actions.close'));
      await typeName(context, 'Raul Ibarra');
      await capture('watchlist');
      await clickButton(context, t('expected:title'));
      await capture('expected');
      await page.getByRole('searchbox').fill('zzz');
      await capture('expected-no-match');
      const { visitorName } = community.passes.photoRequired;
      await page.getByRole('searchbox').fill(visitorName);
      await clickButton(context, visitorName);
      await capture('replace');
      await clickButton(context, t('walkIn:replace.confirm'));
      await capture('expected-visitor');
    },
  },
  request: {
    async run(context) {
      const { admin, capture, phone, t } = context;
      await signIn(context);
      const releaseRequest = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'requestApproval',
      });
      await askHost(context, 'Daniel Okafor', 'B-110');
      await capture('sending');
      releaseRequest();
      await waitForText(context, t('walkIn:states.awaiting'));
      await capture('awaiting');
      const request = await getRequest(context, 'Daniel Okafor');
      const reference = getReference(admin.firestore, 'approvalRequests', request.id);
      await reference.set({ ...request, expiresAt: request.createdAt });
      await waitForText(context, t('walkIn:states.expired'));
      await capture('expired');
      await clickButton(context, t('actions.back'));

      await askHost(context, LONG_NAME, 'A-12');
      await answerRequest(context, LONG_NAME, 'approved');
      await capture('approved');
      await clickButton(context, t('actions.back'));
      await askHost(context, 'Ida Berg', 'C-7');
      await answerRequest(context, 'Ida Berg', 'declined');
      await capture('declined');
      await clickButton(context, t('actions.back'));
      await askHost(context, 'Noor Aziz', 'D-22');
      await waitForText(context, t('walkIn:states.unreachable'));
      await capture('unreachable');
      await clickButton(context, t('actions.back'));
      await capture('dashboard');
    },
  },
};
