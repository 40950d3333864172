import { randomUUID } from 'expo-crypto';

import { deviceAuthentication } from './authentication';
import { deviceClock } from './clock';
import { deviceDatePicker } from './datePicker';
import { deviceBilling } from './deviceBilling';
import { DeviceDocumentView } from './documentView';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { deviceNotifications } from './notifications';
import { devicePhotoCapture } from './photoCapture';
import { devicePrinting } from './printing';
import { devicePrivacyCover } from './privacyCover';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceWidgets } from './widgets';

export function createDeviceServices(): Services {
  return {
    authentication: deviceAuthentication,
    billing: deviceBilling,
    clock: deviceClock,
    createId: randomUUID,
    datePicker: deviceDatePicker,
    DocumentView: DeviceDocumentView,
    files: deviceFiles,
    haptics: deviceHaptics,
    keyValueStorage: deviceKeyValueStorage,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    notifications: deviceNotifications,
    photoCapture: devicePhotoCapture,
    printing: devicePrinting,
    privacyCover: devicePrivacyCover,
    sharing: deviceSharing,
    widgets: deviceWidgets,
  };
}
