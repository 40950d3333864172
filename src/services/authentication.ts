import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

/** `no_passcode`: the device has no screen lock, so no prompt was shown and none can succeed. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'no_passcode';

export interface Authentication {
  /** False also when the user refused Face ID for this app. The passcode still works in that case. */
  hasEnrolledBiometrics(): Promise<boolean>;
  /** Shows the system prompt: biometrics first, with the device passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceAuthentication: Authentication = {
  hasEnrolledBiometrics: () => isEnrolledAsync(),
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_passcode';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
