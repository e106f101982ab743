import { startBrowserPreview } from '../../dev/browser/startBrowserPreview';
import { addTestCleanup, createSiteFixture } from '../support';

// Includes bundling the app and starting Chromium.
const TEST_TIMEOUT_MS = 180_000;

test(
  'a guard signs in, admits a visitor and logs the exit in Chromium',
  async () => {
    const fixture = await createSiteFixture();
    const [guard, { qrText }] = await Promise.all([fixture.addStaff(), fixture.addPass()]);
    const preview = await startBrowserPreview();
    addTestCleanup(preview.close);
    const phone = await preview.openPhone();
    addTestCleanup(phone.close);
    const getButton = (name) => phone.page.getByRole('button', { exact: true, name });

    await phone.signIn(guard);
    await getButton('Synced').waitFor();

    await getButton('Scan').click();
    await phone.scanCode(qrText);
    await phone.page.getByText('Valid pass').waitFor();
    await getButton('Admit').click();
    await getButton('Visitors inside: 1').waitFor();

    await getButton('Log Exit').click();
    await getButton(/^Laura Mendez, Unit/).click();
    await getButton('Confirm exit').click();
    await getButton('Exits today: 1').waitFor();
    await getButton('Synced').waitFor();

    expect(await fixture.getRecords('visits')).toMatchObject([
      { exitGuardId: guard.id, state: 'exited', visitorName: 'Laura Mendez' },
    ]);
    expect(phone.pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
