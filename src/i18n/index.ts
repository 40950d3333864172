import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With inline resources and initAsync off, init completes before it returns.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders plain text, and the documents escape their own output.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
