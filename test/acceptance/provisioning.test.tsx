import { randomUUID } from 'node:crypto';

import { decodeQrCodeFile, runAdminCommand } from '../admin/runAdminCommand';
import { getTemporaryPath, writeTemporaryFile } from '../admin/temporaryFiles';
import { waitUntil } from '../support';
import { expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

/** Uses the admin commands alone, in the order of docs/administration.md. */
async function provisionSite() {
  const siteId = randomUUID();
  const login = { email: `guard-${siteId}@example.com`, password: randomUUID() };
  const unitFile = writeTemporaryFile(
    'units.csv',
    `unit,resident emails,phone\nA-101,resident-${siteId}@example.com,\nA-102,,\n`,
  );
  const qrCodeFile = getTemporaryPath('pass.png');
  const siteOptions = ['--id', siteId, '--name', 'Cedar Park', '--timezone', 'America/Chicago'];
  const guardOptions = ['--role', 'guard', '--email', login.email, '--name', 'Marco Ruiz'];
  const passOptions = ['--unit', 'A-101', '--visitor', 'Laura Méndez', '--output', qrCodeFile];

  await runAdminCommand(['create-site', ...siteOptions]);
  await runAdminCommand(['create-user', '--site', siteId, ...guardOptions], {
    input: login.password,
  });
  await runAdminCommand(['import-units', unitFile, '--site', siteId]);
  await runAdminCommand(['issue-pass', '--site', siteId, ...passOptions]);
  return { login, qrText: await decodeQrCodeFile(qrCodeFile) };
}

test('the PNG of a pass issued with the admin commands scans green for the new guard', async () => {
  const { login, qrText } = await provisionSite();
  const app = await renderSyncedApp(login);

  await scanFromDashboard(app, qrText);

  await expectBanner(app, 'green', 'Valid pass');
  expect(app.getByText('Laura Méndez')).toBeOnTheScreen();
});

test('the next request of a guard disabled with update-user is refused', async () => {
  const { login, qrText } = await provisionSite();
  const app = await renderSyncedApp(login);
  // Held, so that the request reaches the server after the change, with the token from before it.
  const releaseRequest = app.phone.network.addRule({
    action: { kind: 'hold' },
    target: 'validatePass',
  });
  await scanFromDashboard(app, qrText);
  await waitUntil(() => app.phone.network.getRequests('validatePass'));

  await runAdminCommand(['update-user', '--email', login.email, '--disable']);
  releaseRequest();

  await waitUntil(() =>
    expect(app.phone.network.getRequests('validatePass')).toMatchObject([{ serverStatus: 403 }]),
  );
  expect(await app.findByText('This account is disabled')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Admit' })).toBeNull();
});
