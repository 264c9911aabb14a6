export function createPreviewAudio() {
  return {};
}
