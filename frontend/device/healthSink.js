export function createHealthSink() {
  return {};
}
