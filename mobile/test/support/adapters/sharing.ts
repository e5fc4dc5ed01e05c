export function createFakeSharingAdapter() {
  return {};
}
