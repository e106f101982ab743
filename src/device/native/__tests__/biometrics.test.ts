import { biometrics } from '../biometrics';

const mockSimplePrompt = jest.fn();
const mockIsSensorAvailable = jest.fn();

jest.mock('react-native-biometrics', () =>
  jest.fn(() => ({
    isSensorAvailable: () => mockIsSensorAvailable(),
    simplePrompt: (options) => mockSimplePrompt(options),
  })),
);

const LABELS = { cancelLabel: 'Cancel', promptMessage: 'Unlock Gatelight' };

it.each([
  ['success', { success: true }],
  ['cancelled', { error: 'User cancellation', success: false }],
])('resolves to %s when the prompt resolves to %j', async (expectedOutcome, result) => {
  mockSimplePrompt.mockResolvedValue(result);

  expect(await biometrics.authenticateUser(LABELS)).toBe(expectedOutcome);
});

it('passes the translated labels to the prompt', async () => {
  mockSimplePrompt.mockResolvedValue({ success: true });

  await biometrics.authenticateUser({ ...LABELS, fallbackLabel: 'Usar código' });

  expect(mockSimplePrompt).toHaveBeenLastCalledWith({
    cancelButtonText: 'Cancel',
    fallbackPromptMessage: 'Usar código',
    promptMessage: 'Unlock Gatelight',
  });
});

it('resolves to failed after a lockout', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticateUser(LABELS)).toBe('failed');
});

it.each([true, false])('reports a sensor availability of %s', async (available) => {
  mockIsSensorAvailable.mockResolvedValue({ available });

  expect(await biometrics.isAvailable()).toBe(available);
});

it('is unavailable when the sensor check rejects', async () => {
  mockIsSensorAvailable.mockRejectedValue(new Error('sensor check failed'));

  expect(await biometrics.isAvailable()).toBe(false);
});
