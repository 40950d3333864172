import { Linking } from 'react-native';

export interface Links {
  /** Opens `url` in the browser or the dialer. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export const deviceLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
