import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

export function getStoreName(t: TFunction): string {
  return t(Platform.OS === 'android' ? 'paywall.stores.google' : 'paywall.stores.apple');
}
