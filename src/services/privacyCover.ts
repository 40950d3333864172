import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Hides records on the system surfaces that the lock screen cannot cover. */
export interface PrivacyCover {
  /** While enabled, the app switcher shows none of the app's content. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Closes an open share sheet, which iOS draws above the lock screen. */
  dismissShareSheet(): Promise<void>;
}

/** Implemented in modules/privacy-cover. */
function getNativeModule(): PrivacyCover {
  return requireNativeModule<PrivacyCover>('PrivacyCover');
}

export const devicePrivacyCover: PrivacyCover = {
  setEnabled: async (isEnabled) => getNativeModule().setEnabled(isEnabled),
  async dismissShareSheet() {
    // Android's share sheet is a separate activity, which is already closed when the app is active again.
    if (Platform.OS === 'ios') await getNativeModule().dismissShareSheet();
  },
};
