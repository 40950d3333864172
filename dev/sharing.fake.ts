import type { Sharing } from '../src/services/sharing';

export interface FakeSharing extends Sharing {
  /** One entry for each time that the share sheet opened. */
  sharedFiles: { uri: string; title: string }[];
  /** While true, the share sheet fails to open. */
  isUnavailable: boolean;
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    isUnavailable: false,
    async sharePdf(uri, title) {
      if (sharing.isUnavailable) throw new Error('isUnavailable is true');
      sharing.sharedFiles.push({ uri, title });
    },
  };
  return sharing;
}
