export function createDefaultSettings(installId) {
  return {
    installId,
    onboarded: false,
    focus: null,
    healthSync: false,
    reminderTime: null,
    appLock: false,
    lastBackupAt: null,
  };
}
