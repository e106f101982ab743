import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: {
    impactHeavy: 'impactHeavy',
    notificationError: 'notificationError',
    notificationSuccess: 'notificationSuccess',
    notificationWarning: 'notificationWarning',
  },
  trigger: jest.fn(),
}));

it.each([
  ['error', 'notificationError'],
  ['impact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays %s as %s', (pattern, expectedType) => {
  haptics.playVibration(pattern);

  expect(trigger).toHaveBeenLastCalledWith(expectedType, expect.anything());
});

it.each(['android', 'ios'])('vibrates for over 3 s for an alarm on %s', (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  haptics.playVibration('alarm');

  const [patternMs] = vibrate.mock.lastCall;
  expect(patternMs.reduce((sumMs, durationMs) => sumMs + durationMs)).toBeGreaterThan(3000);
});
