export function createLinks() {
  return {};
}
