import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileService } from '../services';

/** File providers label JSON with any of these. */
const JSON_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const deviceFileService: FileService = {
  deleteSharedFiles,

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read a file after the sheet closes, so it stays until the next export.
    await deleteSharedFiles();
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);

    if (Platform.OS === 'ios') {
      // Unlike expo-sharing, React Native's share sheet reports a cancel.
      const { action } = await Share.share({ url: file.uri });
      return action === Share.dismissedAction ? 'cancelled' : 'shared';
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    return 'unknown';
  },

  async pickJsonFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: JSON_MIME_TYPES });
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
      async release() {
        // iOS hands over a temporary copy. Android hands over the user's original.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
