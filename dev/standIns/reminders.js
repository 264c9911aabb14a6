export function createPreviewReminders() {
  return {};
}
