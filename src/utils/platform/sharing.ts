import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import type { Platform } from '../../types/platform';

export const openInBrowser: Platform['openInBrowser'] = async (url) => {
  await openBrowserAsync(url);
};

// Android ignores `url`, and expo-sharing takes only files, so the link goes in the message.
export const shareLink: Platform['shareLink'] = ({ title, url }) =>
  Share.share({ title, message: `${title}\n${url}` }).then(
    ({ action }) => (action === Share.dismissedAction ? 'dismissed' : 'shared'),
    () => 'failed',
  );

// Android's receiving app reads a file after the sheet has closed, so it cannot go at once.
const sharedFiles = (): Directory => new Directory(Paths.cache, 'shared');

export const shareFile: Platform['shareFile'] = async ({ name, mimeType, text }) => {
  try {
    const file = new File(sharedFiles(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    return 'offered';
  } catch {
    return 'failed';
  }
};

export const removeSharedFiles: Platform['removeSharedFiles'] = async () => {
  const folder = sharedFiles();
  if (folder.exists) folder.delete();
};
