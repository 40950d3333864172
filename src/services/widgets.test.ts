import { requireNativeModule } from 'expo';

import { EMPTY_RECORDS } from '../domain/records';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { t } from '../i18n';
import { deviceWidgets } from './widgets';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const importCallCount = jest.mocked(requireNativeModule).mock.calls.length;
const snapshot = buildWidgetSnapshot(
  { records: EMPTY_RECORDS, today: '2025-07-09', entitlement: 'pro', hasUnreadableRecords: false },
  t,
);

test('does not load the native module at import', () => {
  expect(importCallCount).toBe(0);
});

test('passes the snapshot to the DeadlineWidget module as JSON', async () => {
  const writeSnapshot = jest.fn().mockResolvedValue(undefined);
  jest.mocked(requireNativeModule).mockReturnValue({ writeSnapshot });

  await deviceWidgets.writeSnapshot(snapshot);

  expect(requireNativeModule).toHaveBeenCalledWith('DeadlineWidget');
  expect(writeSnapshot.mock.calls).toEqual([[JSON.stringify(snapshot)]]);
});

test('rejects instead of throwing when the build lacks the module', async () => {
  jest.mocked(requireNativeModule).mockImplementation(() => {
    throw new Error('Cannot find native module');
  });

  await expect(deviceWidgets.writeSnapshot(snapshot)).rejects.toThrow('Cannot find native module');
});
