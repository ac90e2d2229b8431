/** Android's service. `state` is the last update, or null while the service is stopped. */
export function createFakeTalkService(overrides = {}) {
  const fake = {
    isSupported: true,
    needsOpenMicrophone: false,
    hasBatteryOptimization: true,
    async update(state) {
      fake.state = state;
    },
    async stop() {
      fake.state = null;
    },
    isBatteryOptimized: jest.fn(async () => false),
    openBatterySettings: jest.fn(async () => {}),
    state: null,
    ...overrides,
  };
  return fake;
}
