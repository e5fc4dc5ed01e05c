export function createFakeLocationAdapter() {
  return {};
}
