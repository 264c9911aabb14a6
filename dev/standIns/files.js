export function createPreviewFiles() {
  return {};
}
