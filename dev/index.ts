// Fast Refresh in the browser needs this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/createApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { createPreviewServices } from './previewServices';

const services =
  Platform.OS === 'web'
    ? createPreviewServices()
    : { ...createDeviceServices(), billing: createFakeBilling(createFakeClock()) };

registerRootComponent(createApp(services));
