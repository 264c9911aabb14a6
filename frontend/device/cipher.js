export function createCipher() {
  return {};
}
