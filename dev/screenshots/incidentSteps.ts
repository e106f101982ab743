import type { ScenarioContext } from './types';

import { pressButton, waitForMessageToHide } from './steps';

export const LONG_TITLE =
  'Delivery truck reversed into the barrier at the north service entrance and left before anybody could take down its plate';

export function selectRadio({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('radio', { exact: true, name }).click();
}

export async function fillIncidentForm(context: ScenarioContext): Promise<void> {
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

export async function saveIncidentForm(context: ScenarioContext): Promise<void> {
  await pressButton(context, context.t('incidents:form.save'));
  await waitForMessageToHide(context, context.t('incidents:form.saved'));
}
