import { createOtherUsers } from '../../browser/createOtherUsers';
import { connectAdminSdk } from '../../emulators/connectAdminSdk';
import { seedCommunity } from '../seedCommunity';

let admin;
let community;

beforeAll(async () => {
  admin = connectAdminSdk();
  community = await seedCommunity(admin, { isUnique: true });
});

afterAll(() => admin.close());

function validateCode(code) {
  return createOtherUsers(community).callFunction('guard', 'validatePass', { code });
}

test.each([
  ['single', undefined],
  ['temporary', undefined],
  ['permanent', undefined],
  ['used', 'already_used'],
  ['expired', 'expired'],
  ['notYetValid', 'not_yet_valid'],
  ['revoked', 'revoked'],
])('the seeded pass %s has the rejection reason %s', async (name, expectedReason) => {
  const { rejectionReason } = await validateCode(community.passes[name].qrText);

  expect(rejectionReason).toBe(expectedReason);
});

test.each([
  ['foreign', 'wrong_site'],
  ['forged', 'invalid_code'],
  ['malformed', 'invalid_code'],
])('the %s code has the rejection reason %s', async (name, expectedReason) => {
  const { rejectionReason } = await validateCode(community.invalidCodes[name].qrText);

  expect(rejectionReason).toBe(expectedReason);
});

test('the holder of the seeded pass inside has an open visit', async () => {
  const { openVisit } = await validateCode(community.passes.inside.qrText);

  expect(openVisit).toMatchObject({ state: 'inside', visitorName: 'Lena Weiss' });
});
