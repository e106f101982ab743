import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { createPermissions } from '../permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => jest.resetAllMocks());

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the status %s as %s', async (status, expectedState) => {
  checkMultiple.mockResolvedValue({ camera: status });

  expect(await createPermissions().getState('camera')).toBe(expectedState);
});

it('treats an approximate location as granted', async () => {
  requestMultiple.mockResolvedValue({ coarse: 'granted', fine: 'denied' });

  expect(await createPermissions().requestPermission('location')).toBe('granted');
});

describe('after a request was blocked on Android', () => {
  let permissions;

  beforeEach(async () => {
    permissions = createPermissions();
    requestMultiple.mockResolvedValue({ camera: 'blocked' });
    await permissions.requestPermission('camera');
  });

  it('stays denied although a check cannot report it', async () => {
    checkMultiple.mockResolvedValue({ camera: 'denied' });

    expect(await permissions.getState('camera')).toBe('denied');
  });

  it('becomes granted when the settings grant it', async () => {
    checkMultiple.mockResolvedValue({ camera: 'granted' });

    expect(await permissions.getState('camera')).toBe('granted');
  });
});

it('shows concurrent requests one after the other', async () => {
  const events = [];
  requestMultiple.mockImplementation(async () => {
    events.push('opened');
    await Promise.resolve();
    events.push('closed');
    return { permission: 'granted' };
  });
  const permissions = createPermissions();

  await Promise.all([
    permissions.requestPermission('camera'),
    permissions.requestPermission('location'),
  ]);

  expect(events).toEqual(['opened', 'closed', 'opened', 'closed']);
});

it.each(['getState', 'requestPermission'])(
  'resolves %s to denied when the library rejects',
  async (name) => {
    checkMultiple.mockRejectedValue(new Error('no activity'));
    requestMultiple.mockRejectedValue(new Error('no activity'));

    expect(await createPermissions()[name]('camera')).toBe('denied');
  },
);
