import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { PaperProvider } from 'react-native-paper';

import { createFakeCoreServices } from '../../dev/coreServices.fake';
import { createFakeServices } from '../../dev/fakeServices';
import { createAppState } from '../state/appState';
import { AppProviders } from './AppProviders';
import { STATE_OPTIONS } from './form/PickerField';
import { OptionSheet } from './OptionSheet';

test('the search input has the typed text in the first commit after a key', () => {
  jest.useFakeTimers();
  const appState = createAppState(createFakeServices(createFakeCoreServices()));
  const handleCommit = jest.fn();
  render(
    <Profiler id="sheet" onRender={handleCommit}>
      <AppProviders appState={appState}>
        <PaperProvider>
          <OptionSheet
            title="State"
            options={STATE_OPTIONS}
            selectedValue={null}
            onSelect={jest.fn()}
            onClose={jest.fn()}
          />
        </PaperProvider>
      </AppProviders>
    </Profiler>,
  );
  const input = screen.getByLabelText('Search');
  const committedValues: string[] = [];
  handleCommit.mockImplementation(() => committedValues.push(input.props.value));

  fireEvent.changeText(input, 'T');

  expect(committedValues[0]).toBe('T');
});
