export function createPreviewHealthSink() {
  return {};
}
