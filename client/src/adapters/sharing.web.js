import * as Clipboard from 'expo-clipboard';

/** Hands text to other apps, and files to the browser's downloads. */
export function createSharing() {
  return {
    copyText: (text) => Clipboard.setStringAsync(text),
    canShareText: () => 'share' in navigator,
    shareText: (text) =>
      navigator.share({ text }).catch((error) => {
        // Closing the share sheet rejects with AbortError.
        if (error.name !== 'AbortError') throw error;
      }),
    async saveJsonFile(fileName, json) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    /** A download leaves no copy in the app. */
    async deleteSavedFiles() {},
  };
}
