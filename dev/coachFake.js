export function createCoachFake() {
  return {};
}
