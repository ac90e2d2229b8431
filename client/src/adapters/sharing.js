import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Hands text and files to other apps. */
export function createSharing() {
  return {
    copyText: (text) => Clipboard.setStringAsync(text),
    canShareText: () => true,
    shareText: (message) => Share.share({ message }),
    async saveJsonFile(fileName, json) {
      const file = new File(getExportDirectory(), fileName);
      file.create({ overwrite: true, intermediates: true });
      file.write(json);
      await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    /** The receiving app may still read a file after the share sheet closes, so it stays until this call. */
    async deleteSavedFiles() {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
