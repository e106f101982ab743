import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/context/RuntimeContext';
import { createStore, startSession, updatePanic } from '@/store';

import { useAlarmVibration } from '../useAlarmVibration';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderAlarm({ isScreenOpen = false } = {}) {
  const vibrate = jest.fn();
  const store = createStore();
  store.dispatch(startSession({ role: 'guard', signedInAt: 0, userId: 'guard' } as never));
  store.dispatch(updatePanic({ isScreenOpen }));
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ device: { haptics: { vibrate } } } as never}>
      <Provider store={store}>{children}</Provider>
    </RuntimeContext>
  );
  const useAlarm = (ids) => useAlarmVibration(ids.map((id) => ({ id })));
  return { ...renderHook(useAlarm, { initialProps: ['first'], wrapper }), vibrate };
}

test('repeats the alarm while an alert is unanswered', () => {
  const { vibrate } = renderAlarm();

  jest.advanceTimersByTime(12_000);

  expect(vibrate.mock.calls).toEqual([['alarm'], ['alarm'], ['alarm']]);
});

test('stops when silenced', () => {
  const { result, vibrate } = renderAlarm();

  act(() => result.current.silence());
  jest.advanceTimersByTime(12_000);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('vibrates again for a new alert after silencing', () => {
  const { rerender, result, vibrate } = renderAlarm();
  act(() => result.current.silence());

  rerender(['second', 'first']);

  expect(vibrate).toHaveBeenCalledTimes(2);
});

test("does not vibrate while the user's own Panic screen is open", () => {
  expect(renderAlarm({ isScreenOpen: true }).vibrate).not.toHaveBeenCalled();
});
