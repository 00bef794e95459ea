import type { BrowserService, ShareService } from '../../src/services/deviceServices';

export interface RecordingBrowser extends BrowserService {
  openedUrls: string[];
}

export interface RecordingShare extends ShareService {
  sharedContents: { title: string; message: string }[];
}

export function createRecordingBrowser(): RecordingBrowser {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}

export function createRecordingShare(): RecordingShare {
  const sharedContents: RecordingShare['sharedContents'] = [];
  return {
    sharedContents,
    async shareText(content) {
      sharedContents.push(content);
    },
  };
}
