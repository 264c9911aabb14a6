export function createFakeCipher() {
  return {};
}
