import { randomUUID } from 'node:crypto';

import { createSiteFixture, getAdminServices, waitUntil } from '../support';
import { runAdminCommand } from './runAdminCommand';

const PASSWORD = 'correct horse battery';

let fixture;

beforeAll(async () => {
  fixture = await createSiteFixture();
});

async function runCreateUser(args: string[], input = `${PASSWORD}\r\n`) {
  const email = `${randomUUID()}@gatelight.test`;
  const { fields } = await runAdminCommand(
    ['create-user', '--email', email.toUpperCase(), '--name', 'Inés Peña', ...args],
    { input },
  );
  return { email, id: fields.userId, password: PASSWORD };
}

function runUpdateUser({ email }, args: string[], input?: string) {
  return runAdminCommand(['update-user', '--email', email, ...args], { input });
}

function getAccount({ id }) {
  return getAdminServices().auth.getUser(id);
}

describe('create-user', () => {
  test('creates a guard whose token has the role and site', async () => {
    const guard = await runCreateUser(['--role', 'guard', '--site', fixture.site.id]);

    const { auth } = await fixture.getClientAs(guard);

    const { claims } = await auth.currentUser.getIdTokenResult();
    expect(claims).toMatchObject({ role: 'guard', siteId: fixture.site.id });
  });

  test('creates a resident with no role and no site', async () => {
    const { id } = await runCreateUser(['--role', 'resident']);

    expect(await fixture.getRecord('users', id)).toEqual({
      authId: id,
      disabled: false,
      displayName: 'Inés Peña',
      id,
    });
  });

  test('rejects a site that does not exist', async () => {
    await expect(runCreateUser(['--role', 'guard', '--site', 'missing'])).rejects.toThrow(
      'site "missing" does not exist',
    );
  });

  test('rejects a resident with a site', async () => {
    await expect(runCreateUser(['--role', 'resident', '--site', fixture.site.id])).rejects.toThrow(
      'requires a staff role',
    );
  });

  test('rejects a short password', async () => {
    await expect(runCreateUser(['--role', 'guard'], 'short\n')).rejects.toThrow('at least 8');
  });

  test('has no password argument', async () => {
    await expect(runCreateUser(['--role', 'guard', '--password', PASSWORD])).rejects.toThrow(
      "unknown option '--password'",
    );
  });
});

describe('update-user', () => {
  test("--disable refuses the guard's next request", async () => {
    const guard = await fixture.addStaff();
    await fixture.callAs(guard, 'getServerTime', {});

    await runUpdateUser(guard, ['--disable']);

    await expect(fixture.callAs(guard, 'getServerTime', {})).rejects.toMatchObject({
      details: { reason: 'account_disabled' },
    });
  });

  test('--enable restores a disabled account', async () => {
    const guard = await fixture.addStaff();
    await runUpdateUser(guard, ['--disable']);

    await runUpdateUser(guard, ['--enable']);

    await expect(fixture.callAs(guard, 'getServerTime', {})).resolves.toHaveProperty('serverNowMs');
  });

  test('--role changes the claims and the document, and keeps the site', async () => {
    const guard = await fixture.addStaff();

    await runUpdateUser(guard, ['--role', 'supervisor']);

    const expected = { role: 'supervisor', siteId: fixture.site.id };
    expect((await getAccount(guard)).customClaims).toEqual(expected);
    expect(await fixture.getRecord('users', guard.id)).toMatchObject(expected);
  });

  test('--no-site removes the site and keeps the role', async () => {
    const guard = await fixture.addStaff();

    await runUpdateUser(guard, ['--no-site']);

    expect((await getAccount(guard)).customClaims).toEqual({ role: 'guard' });
    expect(await fixture.getRecord('users', guard.id)).not.toHaveProperty('siteId');
  });

  test('--role resident removes the role and the site', async () => {
    const guard = await fixture.addStaff();

    await runUpdateUser(guard, ['--role', 'resident']);

    expect((await getAccount(guard)).customClaims).toEqual({});
  });

  test('--set-password replaces the password', async () => {
    const guard = await fixture.addStaff();

    await runUpdateUser(guard, ['--set-password'], PASSWORD);

    const { auth } = await fixture.getClientAs({ ...guard, password: PASSWORD });
    expect(auth.currentUser.uid).toBe(guard.id);
  });

  test('revokes the tokens that were issued before a new password', async () => {
    const guard = await fixture.addStaff();
    const { auth } = await fixture.getClientAs(guard);
    const { authTime, token } = await auth.currentUser.getIdTokenResult();
    // Revocation has a resolution of 1 s.
    await waitUntil(() => Date.now() >= Date.parse(authTime) + 1000);

    await runUpdateUser(guard, ['--set-password'], PASSWORD);

    await expect(getAdminServices().auth.verifyIdToken(token, true)).rejects.toThrow('revoked');
  });

  test('keeps the tokens after a change to another staff role', async () => {
    const guard = await fixture.addStaff();
    const { tokensValidAfterTime } = await getAccount(guard);
    await waitUntil(() => Date.now() >= Date.parse(tokensValidAfterTime) + 1000);

    await runUpdateUser(guard, ['--role', 'supervisor']);

    expect((await getAccount(guard)).tokensValidAfterTime).toBe(tokensValidAfterTime);
  });

  test('rejects an email that has no account', async () => {
    await expect(runUpdateUser({ email: 'nobody@gatelight.test' }, ['--disable'])).rejects.toThrow(
      'no account has the email "nobody@gatelight.test"',
    );
  });

  test('rejects a call with no change', async () => {
    await expect(runUpdateUser(fixture.resident, [])).rejects.toThrow('at least one change');
  });
});
