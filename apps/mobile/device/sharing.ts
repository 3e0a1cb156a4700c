import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Share } from 'react-native';
import type { Clipboard, MailComposer, ShareSheet } from '@/services';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};

export const mailComposer: MailComposer = {
  async composeEmail({ subject, body }, recipient) {
    try {
      if (!(await isAvailableAsync())) return false;
      await composeAsync({ subject, body, recipients: recipient ? [recipient] : [] });
      return true;
    } catch {
      return false;
    }
  },
};

export const shareSheet: ShareSheet = {
  async shareText({ subject, body }) {
    // Android reads the subject from `title`, and iOS from `subject`.
    await Share.share({ title: subject, message: body }, { subject });
  },
};
