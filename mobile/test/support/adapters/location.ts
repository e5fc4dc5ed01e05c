export function createFakeLocationAdapter() {
  return {
    requestPosition: jest.fn().mockResolvedValue({ status: "denied" }),
    openSettings: jest.fn(),
  };
}
