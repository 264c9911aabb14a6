export function createAuthentication() {
  return {};
}
