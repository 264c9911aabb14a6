export function createFakeAuthentication() {
  const fake = {
    isDeviceLockSet: true,
    shouldSucceed: true,
    promptCount: 0,
    isAppSwitcherHidden: false,
    hasDeviceLock: async () => fake.isDeviceLockSet,
    async authenticateUser() {
      fake.promptCount += 1;
      return fake.shouldSucceed;
    },
    async setAppSwitcherHidden(isHidden) {
      fake.isAppSwitcherHidden = isHidden;
    },
  };
  return fake;
}
