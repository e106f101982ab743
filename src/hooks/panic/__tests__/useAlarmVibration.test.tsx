import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/context/RuntimeContext';
import { createStore, startSession, updatePanic } from '@/store';

import { useAlarmVibration } from '../useAlarmVibration';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderAlarm({ isScreenOpen = false } = {}) {
  const playVibration = jest.fn();
  const store = createStore();
  store.dispatch(startSession({ role: 'guard', signedInAt: 0, userId: 'guard' } as never));
  store.dispatch(updatePanic({ isScreenOpen }));
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ device: { haptics: { playVibration } } } as never}>
      <Provider store={store}>{children}</Provider>
    </RuntimeContext>
  );
  const useAlarm = (ids) => useAlarmVibration(ids.map((id) => ({ id })));
  return { ...renderHook(useAlarm, { initialProps: ['first'], wrapper }), playVibration };
}

test('repeats the alarm while an alert is unanswered', () => {
  const { playVibration } = renderAlarm();

  jest.advanceTimersByTime(12_000);

  expect(playVibration.mock.calls).toEqual([['alarm'], ['alarm'], ['alarm']]);
});

test('stops when silenced', () => {
  const { playVibration, result } = renderAlarm();

  act(() => result.current.silenceAlarm());
  jest.advanceTimersByTime(12_000);

  expect(playVibration).toHaveBeenCalledTimes(1);
});

test('vibrates again for a new alert after silencing', () => {
  const { playVibration, rerender, result } = renderAlarm();
  act(() => result.current.silenceAlarm());

  rerender(['second', 'first']);

  expect(playVibration).toHaveBeenCalledTimes(2);
});

test("does not vibrate while the user's own Panic screen is open", () => {
  expect(renderAlarm({ isScreenOpen: true }).playVibration).not.toHaveBeenCalled();
});
