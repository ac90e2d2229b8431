export function createFakeSharing() {
  return {
    copyText: jest.fn(async () => true),
    canShareText: () => true,
    shareText: jest.fn(async () => {}),
    saveJsonFile: jest.fn(async () => {}),
    deleteSavedFiles: jest.fn(async () => {}),
  };
}
