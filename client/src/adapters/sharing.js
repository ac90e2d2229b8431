import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Hands text and files to other apps. */
export function createSharing() {
  return {
    copyText: (text) => Clipboard.setStringAsync(text),
    canShareText: () => true,
    shareText: (message) => Share.share({ message }),
    async saveJsonFile(fileName, json) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(json);
      await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
