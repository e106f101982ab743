import { fireEvent } from '@testing-library/react-native';

import { waitUntil } from '../support';
import { pressButton, typeText } from '../support/phone';
import { createGateFixture } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

const COURIER = { companions: 1, plate: 'TRK-9041', visitorName: 'Carlos Peña' };

async function renderAppAfterCourierVisit() {
  const { fixture, guard } = await createGateFixture();
  const earlierVisit = await fixture.addVisit(guard, COURIER);
  return { app: await renderSyncedApp(guard), earlierVisit, fixture };
}

test('admits a returning courier in at most 5 taps and 3 keys from the Dashboard', async () => {
  const { app, earlierVisit, fixture } = await renderAppAfterCourierVisit();
  const counts = { keys: 0, taps: 0 };
  async function pressControl(role, name) {
    fireEvent.press(await app.findByRole(role, { disabled: false, name }));
    counts.taps += 1;
  }
  async function typeKeys(label, text) {
    const field = await app.findByLabelText(label);
    counts.taps += field.props.autoFocus ? 0 : 1;
    fireEvent.changeText(field, text);
    counts.keys += text.length;
  }

  await pressControl('button', 'Manual Entry');
  await typeKeys('Visitor name', 'pen');
  await pressControl('button', /^Carlos Peña, Unit A-101, TRK-9041/);
  await pressControl('button', 'Override with note');
  await pressControl('radio', 'Delivery');
  await pressControl('button', 'Admit');

  await app.findByText('Carlos Peña admitted');
  expect(counts).toEqual({ keys: 3, taps: 5 });
  const visits = await waitUntil(async () =>
    (await fixture.getRecords('visits')).filter(({ id }) => id !== earlierVisit.id),
  );
  expect(visits).toMatchObject([
    { ...COURIER, approval: 'override', overrideNote: 'Delivery', unitId: fixture.unit.id },
  ]);
});

test('fills in a returning visitor from part of the plate', async () => {
  const { app } = await renderAppAfterCourierVisit();
  await pressButton(app, 'Manual Entry');

  await typeText(app, 'Plate', '904');
  await pressButton(app, /^Carlos Peña, Unit A-101/);

  await app.findByRole('button', { name: 'Host unit: A-101' });
  expect(app.getByLabelText('Visitor name')).toHaveDisplayValue('Carlos Peña');
  expect(app.getByLabelText('Plate')).toHaveDisplayValue('TRK-9041');
  expect(app.queryByText('Recent visitors')).toBeNull();
});
