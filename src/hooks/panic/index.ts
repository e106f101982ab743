export * from './useAlarmVibration';
export * from './useEmergencyCall';
export * from './useOverlayFocus';
export * from './useRetrySeconds';
