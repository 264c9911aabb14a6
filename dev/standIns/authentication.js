export function createPreviewAuthentication() {
  return {};
}
