export function createReminders() {
  return {};
}
