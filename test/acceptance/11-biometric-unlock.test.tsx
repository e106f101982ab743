import { MINUTE_MS } from '@domain';

import { waitUntil } from '../support';
import { findDashboard } from '../support/phone';
import { queryDashboard, runInBackground, startShift } from '../support/shift';

test('shows the biometric prompt before the Dashboard after 6 min in the background', async () => {
  const { app, phone } = await startShift();
  const { biometrics } = phone.controls;
  let answerPrompt;
  biometrics.outcome = new Promise((resolve) => (answerPrompt = resolve));

  runInBackground(app, 6 * MINUTE_MS);

  await waitUntil(() => biometrics.promptCount === 1);
  expect(queryDashboard(app)).toBeNull();

  answerPrompt('success');

  expect(await findDashboard(app)).toBeOnTheScreen();
});
