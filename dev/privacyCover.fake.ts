import type { PrivacyCover } from '../src/services/privacyCover';

export interface FakePrivacyCover extends PrivacyCover {
  isEnabled: boolean;
  shareSheetDismissalCount: number;
}

export function createFakePrivacyCover(): FakePrivacyCover {
  const fake: FakePrivacyCover = {
    isEnabled: false,
    shareSheetDismissalCount: 0,
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
    },
    async dismissShareSheet() {
      fake.shareSheetDismissalCount += 1;
    },
  };
  return fake;
}
