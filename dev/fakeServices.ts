import type { Services } from '../src/services/services';
import { createFakeAuthentication, type FakeAuthentication } from './authentication.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import type { FakeCoreServices } from './coreServices.fake';
import { fakeDatePicker } from './datePicker.fake';
import { createFakeDocumentView } from './documentView.fake';
import { createFakeHaptics, type FakeHaptics } from './haptics.fake';
import { createFakeLinks, type FakeLinks } from './links.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakePhotoCapture, type FakePhotoCapture } from './photoCapture.fake';
import { createFakePrinting, type FakePrinting } from './printing.fake';
import { createFakePrivacyCover } from './privacyCover.fake';
import { createFakeSharing, type FakeSharing } from './sharing.fake';
import { createFakeWidgets, type FakeWidgets } from './widgets.fake';

export interface FakeServices extends FakeCoreServices, Omit<Services, keyof FakeCoreServices> {
  authentication: FakeAuthentication;
  billing: FakeBilling;
  haptics: FakeHaptics;
  links: FakeLinks;
  notifications: FakeNotifications;
  photoCapture: FakePhotoCapture;
  printing: FakePrinting;
  privacyCover: ReturnType<typeof createFakePrivacyCover>;
  sharing: FakeSharing;
  widgets: FakeWidgets;
}

export function createFakeServices(core: FakeCoreServices): FakeServices {
  return {
    ...core,
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(core.clock),
    datePicker: fakeDatePicker,
    DocumentView: createFakeDocumentView(core.files),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    photoCapture: createFakePhotoCapture(),
    printing: createFakePrinting(core.files),
    privacyCover: createFakePrivacyCover(),
    sharing: createFakeSharing(),
    widgets: createFakeWidgets(),
  };
}
