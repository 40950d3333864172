import type { Authentication, AuthenticationResult } from '../src/services/authentication';

export interface FakeAuthentication extends Authentication {
  hasBiometrics: boolean;
  /** The result of each prompt. With `pending`, a prompt stays open until `resolvePrompt` is called. */
  result: AuthenticationResult | 'pending';
  /** The `promptMessage` of each `authenticate` call, in order. */
  promptMessages: string[];
  resolvePrompt(result: AuthenticationResult): void;
}

export function createFakeAuthentication(): FakeAuthentication {
  let resolveOpenPrompt: ((result: AuthenticationResult) => void) | undefined;
  const fake: FakeAuthentication = {
    hasBiometrics: true,
    result: 'success',
    promptMessages: [],
    hasEnrolledBiometrics: async () => fake.hasBiometrics,
    async authenticate(promptMessage) {
      fake.promptMessages.push(promptMessage);
      if (fake.result !== 'pending') return fake.result;
      return new Promise((resolve) => {
        resolveOpenPrompt = resolve;
      });
    },
    resolvePrompt(result) {
      if (resolveOpenPrompt === undefined) throw new Error(`No prompt is open to resolve with ${result}`);
      resolveOpenPrompt(result);
      resolveOpenPrompt = undefined;
    },
  };
  return fake;
}
