import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { deviceAuthentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

test('passes only promptMessage, which keeps the passcode fallback', async () => {
  await deviceAuthentication.authenticate('Unlock your records');

  expect(jest.mocked(authenticateAsync).mock.calls).toEqual([[{ promptMessage: 'Unlock your records' }]]);
});

test('authenticates on a device with a passcode and no biometrics', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('success');
});

test('returns no_passcode without a prompt when the security level is NONE', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('no_passcode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
  ['unknown', 'failed'],
] as const)('maps the error %s to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticate('Unlock')).toBe(expectedResult);
});

test.each([true, false])('hasEnrolledBiometrics returns %s from isEnrolledAsync', async (isEnrolled) => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);

  expect(await deviceAuthentication.hasEnrolledBiometrics()).toBe(isEnrolled);
});
