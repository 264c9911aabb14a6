export function createPreviewWidgets() {
  return {};
}
