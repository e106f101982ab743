import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { waitUntil } from '../../support';
import {
  pressButton,
  restartApp,
  selectRadio,
  typeText,
  waitForOutboxEmpty,
} from '../../support/phone';
import {
  createGateFixture,
  expectBanner,
  scanFromDashboard,
} from '../../support/phone/gateActions';
import { admitPassHolder, renderSyncedApp } from '../../support/phone/visitActions';
import {
  answerRequest,
  askHostFor,
  fillManualEntry,
  overrideWithPreset,
} from '../../support/phone/walkInActions';

const VISITOR_NAME = 'Daniel Okafor';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

let app;
let fixture;

beforeEach(async () => {
  const gate = await createGateFixture();
  fixture = gate.fixture;
  app = await renderSyncedApp(gate.guard);
});

function pressHardwareBack() {
  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => void handleBack());
}

describe('the form', () => {
  test('names each missing field', async () => {
    await pressButton(app, 'Manual Entry');

    await pressButton(app, 'Ask host');

    await app.findByText("Enter the visitor's name.");
    expect(app.getByText('Choose the unit being visited.')).toBeOnTheScreen();
  });

  test('filters the unit picker by the search text', async () => {
    await fixture.addUnit('B-204', { residents: [fixture.resident] });
    await pressButton(app, 'Manual Entry');
    await pressButton(app, /^Host unit/);
    await app.findByRole('button', { name: 'B-204' });

    await typeText(app, 'Search units', 'b 20');

    await waitUntil(() => expect(app.queryByRole('button', { name: 'A-101' })).toBeNull());
    expect(app.getByRole('button', { name: 'B-204' })).toBeOnTheScreen();
  });

  test('restores its draft and photo after process death', async () => {
    await fillManualEntry(app, VISITOR_NAME);
    await pressButton(app, 'Add a photo');
    await app.findByRole('button', { name: 'Retake' });
    const { operations } = app.phone.controls.storage;
    operations.length = 0;
    await waitUntil(() => operations.some(({ keys }) => keys.some((key) => /drafts/.test(key))));

    app = await restartApp(app);
    await pressButton(app, 'Manual Entry');
    await overrideWithPreset(app);

    await waitForOutboxEmpty(app);
    expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
      { photoKey: expect.any(String), unitLabel: 'A-101', visitorName: VISITOR_NAME },
    ]);
  });

  test('is blank after process death that follows the write of an override', async () => {
    const { storage } = app.phone.controls;
    await fillManualEntry(app, VISITOR_NAME);
    storage.operations.length = 0;
    storage.addFault({ keyPattern: /outbox/, kind: 'hold_result', operation: 'write', times: 1 });
    await overrideWithPreset(app);
    await waitUntil(() => storage.operations.some(({ keys }) => keys.includes('state:outbox')));

    app = await restartApp(app);
    await pressButton(app, 'Manual Entry');

    expect(await app.findByLabelText('Visitor name')).toHaveDisplayValue('');
  });

  test('empties the fields and deletes the photo on Clear', async () => {
    await fillManualEntry(app, VISITOR_NAME);
    await pressButton(app, 'Add a photo');
    await app.findByRole('button', { name: 'Retake' });

    await pressButton(app, 'Clear form');
    await pressButton(app, 'Clear');

    await app.findByRole('button', { name: 'Host unit: Choose a unit' });
    expect(app.getByLabelText('Visitor name')).toHaveDisplayValue('');
    expect(await app.phone.controls.files.getEntries()).toEqual({});
  });

  test('is blank for the next visitor after a request', async () => {
    await askHostFor(app, VISITOR_NAME);

    await pressButton(app, 'Next visitor');
    await pressButton(app, 'Manual Entry');

    expect(await app.findByLabelText('Visitor name')).toHaveDisplayValue('');
  });
});

describe('a request', () => {
  test('enables Admit on approval and does not admit automatically', async () => {
    await askHostFor(app, VISITOR_NAME);
    expect(app.queryByRole('button', { name: 'Admit' })).toBeNull();

    await answerRequest(fixture, 'approved');

    await expectBanner(app, 'green', 'Host approved');
    expect(app.getByRole('button', { name: 'Admit' })).toBeEnabled();
    expect(await fixture.getRecords('visits')).toEqual([]);
  });

  test('stays open on the Dashboard during another admission', async () => {
    const { qrText } = await fixture.addPass();
    await askHostFor(app, VISITOR_NAME);
    await pressButton(app, 'Next visitor');
    await admitPassHolder(app, qrText);
    await app.findByRole('button', { name: `${VISITOR_NAME}, Unit A-101, Awaiting host` });

    await answerRequest(fixture, 'approved');
    await app.findByText(`Host approved ${VISITOR_NAME}`);
    await pressButton(app, `${VISITOR_NAME}, Unit A-101, Host approved`);
    await pressButton(app, 'Admit');

    await app.findByRole('button', { name: 'Visitors inside: 2' });
    expect(app.queryByRole('button', { name: /Host approved$/ })).toBeNull();
  });

  test('shows a decline in red, and alerts a supervisor when the guard overrides it', async () => {
    await askHostFor(app, VISITOR_NAME);
    await answerRequest(fixture, 'declined');
    await expectBanner(app, 'red', 'Host declined');

    await overrideWithPreset(app, 'Emergency services');

    expect(await waitUntil(() => fixture.getRecords('supervisorAlerts'))).toMatchObject([
      { note: 'Emergency services', problems: ['host_declined'] },
    ]);
  });

  test('alerts a supervisor and the guard when the host declines after an override', async () => {
    await askHostFor(app, VISITOR_NAME);
    await overrideWithPreset(app);
    await waitUntil(() => fixture.getRecords('visits'));

    await answerRequest(fixture, 'declined');

    await app.findByText(/^The visitor was already admitted/);
    expect(app.phone.controls.haptics.vibrations).toContain('error');
    expect(await fixture.getRecords('supervisorAlerts')).toMatchObject([
      { problems: ['host_declined'] },
    ]);
  });

  test('can be repeated after it has expired', async () => {
    await askHostFor(app, VISITOR_NAME);
    const [request] = await fixture.getRecords('approvalRequests');
    await fixture.saveRecord('approvalRequests', { ...request, expiresAt: request.createdAt });
    await app.findByRole('heading', { name: 'Request expired' });

    await pressButton(app, 'Ask again');

    await app.findByRole('heading', { name: 'Awaiting host' });
    await waitUntil(async () =>
      expect(await fixture.getPushesTo(fixture.resident, 'approval_request')).toHaveLength(2),
    );
  });

  test('offers a call when it reaches no resident', async () => {
    await fixture.addUnit('D-22', { phone: '+12025550122' });
    await fillManualEntry(app, VISITOR_NAME, 'D-22');
    await pressButton(app, 'Ask host');
    await app.findByRole('heading', { name: "Host can't be reached" });

    await pressButton(app, 'Call host');

    expect(app.phone.controls.links.calledNumbers).toEqual(['+12025550122']);
  });

  test("shows the host's number on a phone that cannot call", async () => {
    await fixture.addUnit('D-22', { phone: '+12025550122' });
    app.phone.controls.links.canCall = false;
    await fillManualEntry(app, VISITOR_NAME, 'D-22');
    await pressButton(app, 'Ask host');

    await pressButton(app, 'Call host');

    expect(await app.findByText('Dial +12025550122 from another phone.')).toBeOnTheScreen();
  });

  test("returns to the Dashboard, not to the scan, on Android's back button", async () => {
    const { qrText } = await fixture.addExpiredPass();
    await scanFromDashboard(app, qrText);
    await expectBanner(app, 'red', 'Expired');
    await pressButton(app, 'Manual Entry');
    await pressButton(app, 'Ask host');
    await app.findByRole('heading', { name: 'Awaiting host' });

    pressHardwareBack();

    expect(await app.findByRole('button', { name: /Awaiting host$/ })).toBeOnTheScreen();
  });

  test('is cancelled when the guard denies the visitor', async () => {
    await askHostFor(app, VISITOR_NAME);

    await pressButton(app, 'Deny');
    await selectRadio(app, 'No ID');
    await pressButton(app, 'Deny entry');

    await waitUntil(async () => {
      expect(await fixture.getRecords('approvalRequests')).toMatchObject([{ state: 'cancelled' }]);
      expect(await fixture.getRecords('accessEvents')).toMatchObject([
        { movement: 'denied', reason: 'no_identification', visitorName: VISITOR_NAME },
      ]);
    });
  });
});
