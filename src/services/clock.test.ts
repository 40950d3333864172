import { requireNativeModule } from 'expo';

import { deviceClock } from './clock';

jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => ({ getElapsedMilliseconds: () => 4200 })) }));

test('reads the monotonic time from the ElapsedClock module', () => {
  expect(deviceClock.getMonotonicTime()).toBe(4200);
  expect(requireNativeModule).toHaveBeenCalledWith('ElapsedClock');
});
