export function createFakeMapAdapter() {
  return {};
}
