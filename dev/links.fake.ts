import type { Links } from '../src/services/links';

export interface FakeLinks extends Links {
  openedUrls: string[];
  systemSettingsOpenCount: number;
  /** While true, `openUrl` rejects as it does when no app handles the URL. */
  isFailing: boolean;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    systemSettingsOpenCount: 0,
    isFailing: false,
    async openUrl(url) {
      if (links.isFailing) throw new Error(`No app handles url ${url}`);
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}
