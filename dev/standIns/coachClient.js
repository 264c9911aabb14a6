export function createPreviewCoachClient() {
  return {};
}
