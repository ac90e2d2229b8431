export function createFakeKeepAwake() {
  return { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) };
}
