import type { Scenarios } from '../types';

type ScenarioContext = Parameters<Scenarios[string]['run']>[0];

const LONG_TITLE =
  'Delivery truck reversed into the barrier at the north service entrance and left before anybody could take down its plate';

function pressButton({ page }: ScenarioContext, name: RegExp | string): Promise<void> {
  return page.getByRole('button', { exact: true, name }).click();
}

function selectRadio({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('radio', { exact: true, name }).click();
}

async function captureWhenVisible(
  { capture, page }: ScenarioContext,
  text: string,
  name: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await capture(name);
}

async function openList(context: ScenarioContext, role: 'guard' | 'supervisor'): Promise<void> {
  const { community, page, phone, t } = context;
  await phone.signIn(community.logins[role]);
  await page.getByText(t('dashboard:sync.synced')).waitFor();
  await page.getByRole('tab', { name: t('tabs.incidents') }).click();
}

async function fillForm(context: ScenarioContext): Promise<void> {
  const { page, t } = context;
  await page.getByRole('textbox', { name: t('incidents:form.title') }).fill(LONG_TITLE);
  await selectRadio(context, t('incidentCategories.damage'));
  await selectRadio(context, t('incidentSeverities.high'));
  await page
    .getByRole('textbox', { name: t('incidents:form.description') })
    .fill('The arm is bent and no longer lifts. White truck, no company name.');
  await pressButton(context, t('photos:field.add'));
  await pressButton(context, t('photos:field.add'));
  await page
    .getByRole('button', { name: t('photos:field.removeNumbered', { number: 2 }) })
    .waitFor();
}

export const scenarios: Scenarios = {
  empty: {
    async run(context) {
      const { phone, t } = context;
      await openList(context, 'guard');
      await captureWhenVisible(context, t('incidents:list.emptyTitle'), 'list');
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'denied' } });
      await pressButton(context, t('incidents:list.new'));
      await captureWhenVisible(context, t('incidents:form.heading'), 'form');
      await pressButton(context, t('incidents:form.save'));
      await captureWhenVisible(context, t('incidents:form.titleRequired'), 'errors');
      await captureWhenVisible(context, t('incidents:location.denied.hint'), 'location-denied');
      await phone.receivePush({ incidentId: 'x', kind: 'high_severity_incident', title: '' }, true);
      await captureWhenVisible(context, t('incidents:detail.notFoundTitle'), 'not-found');
    },
    seedOptions: { isEmpty: true },
  },
  report: {
    async run(context) {
      const { page, phone, t } = context;
      await openList(context, 'supervisor');
      await phone.setOffline(true);
      await pressButton(context, t('incidents:list.new'));
      await fillForm(context);
      await captureWhenVisible(context, t('incidents:draft.discard'), 'filled');
      await pressButton(context, t('actions.back'));
      await captureWhenVisible(context, t('incidents:draft.continue'), 'list-with-draft');
      await pressButton(context, t('incidents:list.new'));
      await captureWhenVisible(context, t('incidents:draft.restored'), 'restored');
      await pressButton(context, t('incidents:draft.discard'));
      await captureWhenVisible(context, t('incidents:draft.discardTitle'), 'discard');
      await pressButton(context, t('incidents:draft.keep'));
      await pressButton(context, t('incidents:form.save'));
      await captureWhenVisible(context, t('incidents:list.offline'), 'list-pending');
      await page.getByRole('button', { name: LONG_TITLE }).last().click();
      await captureWhenVisible(context, t('incidents:upload.pending.message'), 'detail-pending');
    },
  },
  status: {
    async run(context) {
      const { page, phone, t } = context;
      await openList(context, 'supervisor');
      await captureWhenVisible(context, 'Forced door at the gym', 'list');
      await pressButton(context, /^Cut fence by the pool/);
      await captureWhenVisible(context, t('incidents:status.noteRequired'), 'in-progress');
      await page.getByRole('textbox').fill('Both panels replaced.');
      const removeRule = phone.network.addRule({
        action: { kind: 'status', status: 503 },
        target: 'updateIncidentStatus',
      });
      await pressButton(context, t('incidents:status.actions.resolved'));
      await captureWhenVisible(context, t('incidents:status.failures.transient.title'), 'failed');
      removeRule();
      await pressButton(context, t('incidents:status.actions.resolved'));
      await captureWhenVisible(context, t('incidents:status.changed.resolved'), 'resolved');
      await pressButton(context, t('incidents:status.actions.closed'));
      await captureWhenVisible(context, t('incidents:status.closeTitle'), 'confirm-close');
      await pressButton(context, t('actions.cancel'));
      await pressButton(context, t('actions.back'));
      await selectRadio(context, t('incidentStatuses.in_progress'));
      await captureWhenVisible(context, t('incidents:list.emptyFilterHint'), 'empty-filter');
    },
  },
};
