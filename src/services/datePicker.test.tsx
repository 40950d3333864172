import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function renderPicker() {
  const onSelect = jest.fn();
  const { Picker } = deviceDatePicker;
  const { unmount } = render(
    <Picker
      date="2025-06-30"
      maximumDate="2025-07-09"
      accentColor="green"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  const nativeEntry = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open) as jest.Mock;
  return { onSelect, unmount, options: nativeEntry.mock.calls[0][0] };
}

test('opens on local noon with the end of the last day as its maximum', () => {
  expect(renderPicker().options).toMatchObject({
    mode: 'date',
    value: new Date(2025, 5, 30, 12),
    maximumDate: new Date(2025, 6, 9, 23, 59, 59, 999),
  });
});

test('reports the local date of the picked instant', () => {
  const { options, onSelect } = renderPicker();

  options.onValueChange({}, new Date(2025, 6, 1, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2025-07-01');
});

test('dismisses the Android dialog on unmount', () => {
  renderPicker().unmount();

  expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual(
    Platform.OS === 'android' ? [['date']] : [],
  );
});
