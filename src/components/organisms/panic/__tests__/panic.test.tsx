import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { PanicHoldControl, PanicSteps, PanicSummary } from '../index';

const alert = {
  createdAt: 1,
  guardId: 'guard',
  guardName: 'Daniel Ortega',
  id: 'alert',
  siteId: 'site',
  state: 'sent',
} as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PanicHoldControl', () => {
  function renderControl() {
    const handlers = { onHold: jest.fn(), onTap: jest.fn() };
    renderComponent(<PanicHoldControl {...handlers} variant="header" />);
    return { ...handlers, control: screen.getByRole('button', { name: 'Panic' }) };
  }

  function pressControl(control, durationMs) {
    fireEvent(control, 'pressIn');
    act(() => jest.advanceTimersByTime(durationMs));
    fireEvent(control, 'pressOut');
    fireEvent.press(control);
    act(() => jest.advanceTimersByTime(2000));
  }

  test('reports a press of 1 s as a hold', () => {
    const { control, onHold, onTap } = renderControl();

    pressControl(control, 1000);

    expect(onHold).toHaveBeenCalledTimes(1);
    expect(onTap).not.toHaveBeenCalled();
  });

  test('reports a shorter press as a tap', () => {
    const { control, onHold, onTap } = renderControl();

    pressControl(control, 999);

    expect(onHold).not.toHaveBeenCalled();
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test("reports a screen reader's activation as a hold", () => {
    const { control, onHold } = renderControl();

    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(onHold).toHaveBeenCalledTimes(1);
  });
});

describe('PanicSummary', () => {
  test.each([
    ['sending', {}, /^Delivery is not confirmed/],
    ['queued', {}, 'Next try in 6 s.'],
    ['paused', {}, /must be signed in again/],
    ['sent', {}, 'Notifying your supervisors…'],
    ['sent', { reachedCount: 2 }, 'The notification reached 2 supervisors.'],
  ] as const)('describes status %s with fields %j', (status, fields, expectedText) => {
    renderComponent(
      <PanicSummary alert={{ ...alert, ...fields }} retrySeconds={6} status={status} />,
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('PanicSteps', () => {
  const props = { alert, formatTime: () => '02:14', isOffline: true, isSaved: true };

  test('marks a queued alert as not saved when storage failed', () => {
    renderComponent(<PanicSteps {...props} isSaved={false} status="queued" />);

    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  });

  test('does not report the alert as unanswered while offline', () => {
    renderComponent(<PanicSteps {...props} status="sent" />);

    expect(screen.getByText("Offline: an answer can't show here")).toBeOnTheScreen();
  });
});
