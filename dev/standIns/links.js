export function createPreviewLinks() {
  return {};
}
