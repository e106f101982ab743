import type { Scenarios } from '../types';

import { fillIncidentForm, LONG_TITLE, saveIncidentForm } from '../incidentSteps';
import {
  captureWithText,
  goBack,
  openTab,
  pressButton,
  pressRow,
  signInAndSync,
  waitForText,
} from '../steps';

export const scenarios: Scenarios = {
  form: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await openTab(context, 'incidents');
      await phone.controlDevice(({ location }) => void (location.result = 'hang'));
      await pressButton(context, t('incidents:list.new'));
      await captureWithText(context, 'locating', t('incidents:location.locating.hint'));
      await goBack(context);
      await phone.controlDevice(({ location }) => void (location.result = null));
      await pressButton(context, t('incidents:list.new'));
      await captureWithText(context, 'no-gps', t('incidents:location.no_fix.hint'));

      await fillIncidentForm(context);
      await phone.controlDevice(
        ({ storage }) => void storage.addFault({ kind: 'full', operation: 'write' }),
      );
      await pressButton(context, t('incidents:form.save'));
      await captureWithText(context, 'storage', t('incidents:form.storageFailedTitle'));
    },
  },
  photo: {
    async runSteps(context) {
      const { phone, t } = context;
      await signInAndSync(context);
      await openTab(context, 'incidents');
      await pressButton(context, t('incidents:list.new'));
      await fillIncidentForm(context);
      const target = 'createPhotoUploadUrl';
      const releaseRequest = phone.network.addRule({ action: { kind: 'hold' }, target });
      await saveIncidentForm(context);
      await pressRow(context, LONG_TITLE);
      await captureWithText(context, 'pending', t('incidents:upload.photos_pending.message'));
      phone.network.addRule({ action: { code: 'invalid-argument', kind: 'error' }, target });
      releaseRequest();
      await captureWithText(context, 'failed', t('incidents:upload.photos_failed.message'));
    },
  },
  refused: {
    async runSteps(context) {
      const { captureScreen, page, phone, t } = context;
      await signInAndSync(context);
      await openTab(context, 'incidents');
      await pressButton(context, t('incidents:list.new'));
      await fillIncidentForm(context);
      phone.network.addRule({
        action: { code: 'invalid-argument', kind: 'error' },
        target: 'commit',
      });
      await saveIncidentForm(context);
      await waitForText(context, t('incidents:upload.failed.label'));
      await captureScreen('list');
      await pressRow(context, LONG_TITLE);
      await page
        .getByRole('button', { name: t('photos:view') })
        .nth(1)
        .waitFor();
      await captureWithText(context, 'detail', t('actions.seePendingItems'));
    },
  },
};
