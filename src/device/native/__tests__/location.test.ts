import Geolocation from 'react-native-geolocation-service';

import { createLocation } from '../location';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

function getCoordinates(permissionState = 'granted') {
  const location = createLocation({ getState: async () => permissionState });
  return location.getCoordinates({ timeoutMs: 3000 });
}

afterEach(() => {
  Geolocation.getCurrentPosition.mockReset();
  jest.useRealTimers();
});

it('resolves to the coordinates of the fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { accuracy: 5, latitude: 19.4, longitude: -99.1 } }),
  );

  expect(await getCoordinates()).toEqual({ lat: 19.4, lng: -99.1 });
});

it.each(['denied', 'requestable'])('requests no fix when the permission is %s', async (state) => {
  expect(await getCoordinates(state)).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('resolves to null when the provider reports an error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 2 }));

  expect(await getCoordinates()).toBeNull();
});

it('resolves to null after timeoutMs when the provider never answers', async () => {
  jest.useFakeTimers();
  const coordinates = getCoordinates();

  await jest.advanceTimersByTimeAsync(3000);

  expect(await coordinates).toBeNull();
});
