import type { Scenarios } from '../types';

import { findRecords, getCollection } from '../../../functions/src/records';
import { fillIncidentForm, LONG_TITLE, saveIncidentForm, selectRadio } from '../incidentSteps';
import { captureWithText, goBack, openTab, pressButton, pressRow, signInAndSync } from '../steps';

export const scenarios: Scenarios = {
  empty: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await openTab(context, 'incidents');
      await captureWithText(context, 'list', t('incidents:list.emptyTitle'));
      await phone.updateSettings({ permissions: { camera: 'granted', location: 'denied' } });
      await pressButton(context, t('incidents:list.new'));
      await captureWithText(context, 'form', t('incidents:form.heading'));
      await pressButton(context, t('incidents:form.save'));
      await captureWithText(context, 'errors', t('incidents:form.titleRequired'));
      await captureWithText(context, 'location-denied', t('incidents:location.denied.hint'));
      await phone.receivePush({ incidentId: 'x', kind: 'high_severity_incident', title: '' }, true);
      await captureWithText(context, 'not-found', t('incidents:detail.notFoundTitle'));
    },
    seedOptions: { isEmpty: true },
  },
  report: {
    async runSteps(context) {
      const { page, phone, t } = context;
      await signInAndSync(context, 'supervisor');
      await openTab(context, 'incidents');
      await phone.setOffline(true);
      await pressButton(context, t('incidents:list.new'));
      await fillIncidentForm(context);
      await captureWithText(context, 'filled', t('incidents:draft.discard'));
      await goBack(context);
      await captureWithText(context, 'list-with-draft', t('incidents:draft.continue'));
      await pressButton(context, t('incidents:list.new'));
      await captureWithText(context, 'restored', t('incidents:draft.restored'));
      await pressButton(context, t('incidents:draft.discard'));
      await captureWithText(context, 'discard', t('incidents:draft.discardTitle'));
      await pressButton(context, t('incidents:draft.keep'));
      await saveIncidentForm(context);
      await captureWithText(context, 'list-pending', t('incidents:list.offline'));
      await page.getByRole('button', { name: LONG_TITLE }).last().click();
      await captureWithText(context, 'detail-pending', t('incidents:upload.pending.message'));
    },
  },
  stale: {
    async runSteps(context) {
      const { admin, community, otherUsers, phone, t } = context;
      const title = 'Forced door at the gym';
      const [incident] = await findRecords(
        getCollection(admin.firestore, 'incidents')
          .where('siteId', '==', community.site.id)
          .where('title', '==', title),
      );
      await signInAndSync(context, 'supervisor');
      await openTab(context, 'incidents');
      await pressRow(context, title);
      await captureWithText(context, 'open', t('incidents:status.actions.in_progress'));
      const releaseRequest = phone.network.addRule({
        action: { kind: 'hold' },
        target: 'updateIncidentStatus',
      });
      await pressButton(context, t('incidents:status.actions.in_progress'));
      await otherUsers.callFunction('admin', 'updateIncidentStatus', {
        incidentId: incident?.id ?? '',
        status: 'in_progress',
      });
      releaseRequest();
      await captureWithText(context, 'change', t('incidents:status.failures.stale.title'));
    },
  },
  status: {
    async runSteps(context) {
      const { page, phone, t } = context;
      await signInAndSync(context, 'supervisor');
      await openTab(context, 'incidents');
      await captureWithText(context, 'list', 'Forced door at the gym');
      await pressRow(context, 'Cut fence by the pool');
      await captureWithText(context, 'in-progress', t('incidents:status.noteRequired'));
      await page.getByRole('textbox').fill('Both panels replaced.');
      const removeRule = phone.network.addRule({
        action: { kind: 'status', status: 503 },
        target: 'updateIncidentStatus',
      });
      await pressButton(context, t('incidents:status.actions.resolved'));
      await captureWithText(context, 'failed', t('incidents:status.failures.transient.title'));
      removeRule();
      await pressButton(context, t('incidents:status.actions.resolved'));
      await captureWithText(context, 'resolved', t('incidents:status.changed.resolved'));
      await pressButton(context, t('incidents:status.actions.closed'));
      await captureWithText(context, 'confirm-close', t('incidents:status.closeTitle'));
      await pressButton(context, t('actions.cancel'));
      await goBack(context);
      await selectRadio(context, t('incidentStatuses.in_progress'));
      await captureWithText(context, 'empty-filter', t('incidents:list.emptyFilterHint'));
    },
  },
};
