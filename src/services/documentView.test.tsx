import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceDocumentView } from './documentView';

jest.mock('@expo/dom-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function renderView(onCrash = jest.fn()) {
  render(
    <DeviceDocumentView
      uri="file:///cache/exports/a.html"
      accessibilityLabel="Preview"
      backgroundColor="white"
      onCrash={onCrash}
    />,
  );
  return screen.getByLabelText('Preview');
}

test('loads the file by its URI', () => {
  expect(renderView()).toHaveProp('source', { uri: 'file:///cache/exports/a.html' });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the event %s as a crash',
  (eventName) => {
    const onCrash = jest.fn();

    fireEvent(renderView(onCrash), eventName);

    expect(onCrash).toHaveBeenCalled();
  },
);
