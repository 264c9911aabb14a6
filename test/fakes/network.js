export function createFakeNetwork() {
  return {};
}
