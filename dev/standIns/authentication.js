/** A browser has no device lock. The stand-in asks with a confirm dialog. */
export function createPreviewAuthentication() {
  return {
    hasDeviceLock: async () => true,
    authenticateUser: async (promptMessage) => window.confirm(promptMessage),
    async setAppSwitcherHidden() {},
  };
}
