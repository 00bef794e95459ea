import { Linking } from 'react-native';
import { InAppBrowser, type InAppBrowserOptions } from 'react-native-inappbrowser-reborn';
import { colors } from '../../theme';
import type { BrowserService } from '../deviceServices';

const IOS_OPTIONS: InAppBrowserOptions = {
  animated: true,
  dismissButtonStyle: 'done',
  modalEnabled: true,
  preferredControlTintColor: colors.primary,
};

const ANDROID_OPTIONS: InAppBrowserOptions = {
  // Otherwise Android closes the tab, and a half-filled registration, when the parent switches apps.
  showInRecents: true,
  showTitle: true,
};

export function createBrowserService(): BrowserService {
  let isOpen = false;

  return {
    async openUrl(url) {
      // `open` is pending until the browser closes. A second call rejects on iOS and never settles
      // on Android.
      if (isOpen) {
        return;
      }
      isOpen = true;
      try {
        if (await InAppBrowser.isAvailable()) {
          await InAppBrowser.open(url, { ...IOS_OPTIONS, ...ANDROID_OPTIONS });
        } else {
          await Linking.openURL(url);
        }
      } finally {
        isOpen = false;
      }
    },
  };
}
