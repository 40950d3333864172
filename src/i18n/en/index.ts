import { abatement } from './abatement';
import { citations } from './citations';
import { common } from './common';
import { documents } from './documents';
import { exportPreview } from './exportPreview';
import { inspection } from './inspection';
import { lock } from './lock';
import { paywall } from './paywall';
import { photos } from './photos';
import { reference } from './reference';
import { reminders } from './reminders';
import { settings } from './settings';
import { terminology } from './terminology';
import { widgets } from './widgets';

export const en = {
  ...terminology,
  common,
  abatement,
  citations,
  documents,
  exportPreview,
  inspection,
  lock,
  paywall,
  photos,
  reference,
  reminders,
  settings,
  widgets,
} as const;
