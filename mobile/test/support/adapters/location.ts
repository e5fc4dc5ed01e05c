export function createFakeLocationAdapter() {
  return { requestPosition: jest.fn().mockResolvedValue({ status: "denied" }) };
}
