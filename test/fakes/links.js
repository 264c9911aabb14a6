export function createFakeLinks() {
  return {};
}
