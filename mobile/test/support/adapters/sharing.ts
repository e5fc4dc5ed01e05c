export function createFakeSharingAdapter() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareJsonFile(file) {
      sharedFiles.push(file);
    },
    deleteTemporaryFiles: jest.fn(),
  };
}
