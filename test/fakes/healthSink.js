export function createFakeHealthSink() {
  return {};
}
