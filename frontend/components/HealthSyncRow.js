export function HealthSyncRow() {
  return null;
}
