import type { ComponentType } from 'react';

import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { CoreServices } from './coreServices';
import type { DatePicker } from './datePicker';
import type { DocumentViewProps } from './documentView';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { PhotoCapture } from './photoCapture';
import type { Printing } from './printing';
import type { PrivacyCover } from './privacyCover';
import type { Sharing } from './sharing';
import type { Widgets } from './widgets';

/** Every phone capability that the app uses. The entry point supplies them. */
export interface Services extends CoreServices {
  authentication: Authentication;
  billing: Billing;
  datePicker: DatePicker;
  DocumentView: ComponentType<DocumentViewProps>;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  photoCapture: PhotoCapture;
  printing: Printing;
  privacyCover: PrivacyCover;
  sharing: Sharing;
  widgets: Widgets;
}
