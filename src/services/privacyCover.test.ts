import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { devicePrivacyCover } from './privacyCover';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const loadCountAtImport = jest.mocked(requireNativeModule).mock.calls.length;
const nativeModule = { setEnabled: jest.fn(), dismissShareSheet: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
});

test('does not load the native module at import', () => {
  expect(loadCountAtImport).toBe(0);
});

test.each([true, false])('passes isEnabled %s to the PrivacyCover module', async (isEnabled) => {
  await devicePrivacyCover.setEnabled(isEnabled);

  expect(requireNativeModule).toHaveBeenCalledWith('PrivacyCover');
  expect(nativeModule.setEnabled.mock.calls).toEqual([[isEnabled]]);
});

test('dismisses the share sheet on iOS only', async () => {
  await devicePrivacyCover.dismissShareSheet();

  expect(nativeModule.dismissShareSheet).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
