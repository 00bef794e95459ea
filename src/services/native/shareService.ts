import { Share } from 'react-native';
import type { ShareService } from '../deviceServices';

export const shareService: ShareService = {
  async shareText({ title, message }) {
    // An email takes its subject from `title` on Android and from `subject` on iOS.
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
};
