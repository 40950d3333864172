import { screen } from 'expo-router/testing-library';
import { ScreenStack } from 'react-native-screens';

import { lightPalette } from '../src/theme/tokens';
import { renderApp } from './support/renderApp';

test('the native stack has the background color of the palette', async () => {
  await renderApp();
  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: lightPalette.background,
  });
});
