import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../i18n';
import { STATE_OPTIONS } from './form/PickerField';
import { OptionSheet } from './OptionSheet';

test('the search input has the typed text in the first commit after a key', () => {
  jest.useFakeTimers();
  const handleCommit = jest.fn();
  render(
    <Profiler id="sheet" onRender={handleCommit}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider>
          <OptionSheet
            title="State"
            options={STATE_OPTIONS}
            selectedValue={null}
            onSelect={jest.fn()}
            onClose={jest.fn()}
          />
        </PaperProvider>
      </I18nextProvider>
    </Profiler>,
  );
  const input = screen.getByLabelText('Search');
  const committedValues: string[] = [];
  handleCommit.mockImplementation(() => committedValues.push(input.props.value));

  fireEvent.changeText(input, 'T');

  expect(committedValues[0]).toBe('T');
});
