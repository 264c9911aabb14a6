export function createPreviewCipher() {
  return {};
}
