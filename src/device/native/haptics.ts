import { Platform, Vibration } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { Device, VibrationPattern } from '../types';

const FEEDBACK_TYPES: Record<Exclude<VibrationPattern, 'alarm'>, HapticFeedbackTypes> = {
  error: HapticFeedbackTypes.notificationError,
  impact: HapticFeedbackTypes.impactHeavy,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

// Both last about 4 s. Android alternates pause and vibration. iOS lists the delay before each
// vibration, whose length is fixed at about 400 ms.
const ANDROID_ALARM_PATTERN_MS = [0, 800, 200, 800, 200, 800, 200, 800];
const IOS_ALARM_PATTERN_MS = [0, 600, 600, 600, 600, 600, 600];

export const haptics: Device['haptics'] = {
  playVibration(pattern) {
    if (pattern === 'alarm') {
      // Haptic feedback is too faint to notice in a pocket.
      Vibration.vibrate(Platform.OS === 'ios' ? IOS_ALARM_PATTERN_MS : ANDROID_ALARM_PATTERN_MS);
      return;
    }
    // The vibration reports a scan result, so it also plays when touch feedback is off.
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  },
};
