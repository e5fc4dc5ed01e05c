import { shareAsync } from "expo-sharing";
import { expoSharingAdapter } from "../../src/device/expo/sharing";
import { isSystemActivityOpen } from "../../src/device/systemActivity";

const mockContentsByUri = new Map();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  class File extends Entry {
    create() {
      this.write("");
    }
    write(content) {
      mockContentsByUri.set(this.uri, content);
    }
  }
  class Directory extends Entry {
    get fileUris() {
      return [...mockContentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.fileUris.length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`Directory ${this.uri} does not exist.`);
      for (const uri of this.fileUris) mockContentsByUri.delete(uri);
    }
  }
  return { Directory, File, Paths: { cache: { uri: "file:///cache" } } };
});

beforeEach(() => mockContentsByUri.clear());

describe("sharing adapter", () => {
  const file = { fileName: "sanaga.json", json: '{"fullName":"Aïcha"}' };
  const MINUTE_MS = 60_000;

  beforeEach(() => {
    jest.useFakeTimers();
  });

  it("shares a file that holds the JSON", async () => {
    let sharedContent;
    shareAsync.mockImplementationOnce(async (uri) => (sharedContent = mockContentsByUri.get(uri)));
    await expoSharingAdapter.shareJsonFile(file);
    expect(sharedContent).toBe(file.json);
  });

  it("marks the share sheet as a system activity", async () => {
    let wasActivityOpen;
    shareAsync.mockImplementationOnce(async () => (wasActivityOpen = isSystemActivityOpen()));
    await expoSharingAdapter.shareJsonFile(file);
    expect(wasActivityOpen).toBe(true);
  });

  it("keeps the file for a receiver that reads it after the share sheet closes", async () => {
    await expoSharingAdapter.shareJsonFile(file);
    jest.advanceTimersByTime(9 * MINUTE_MS);
    expect(mockContentsByUri.size).toBe(1);
  });

  it("restarts the deletion delay at a second export", async () => {
    await expoSharingAdapter.shareJsonFile(file);
    jest.advanceTimersByTime(9 * MINUTE_MS);
    await expoSharingAdapter.shareJsonFile(file);
    jest.advanceTimersByTime(9 * MINUTE_MS);
    expect(mockContentsByUri.size).toBe(1);
  });

  it("deletes the file ten minutes after the share sheet closes", async () => {
    await expoSharingAdapter.shareJsonFile(file);
    jest.advanceTimersByTime(10 * MINUTE_MS);
    expect(mockContentsByUri.size).toBe(0);
  });

  it("deletes the file when sharing fails", async () => {
    shareAsync.mockRejectedValueOnce(new Error("No activity"));
    await expect(expoSharingAdapter.shareJsonFile(file)).rejects.toThrow("No activity");
    expect(mockContentsByUri.size).toBe(0);
  });

  it("deletes the export of a killed process and no other cached file", () => {
    mockContentsByUri
      .set("file:///cache/exports/sanaga.json", "{}")
      .set("file:///cache/photo.jpg", "");
    expoSharingAdapter.deleteTemporaryFiles();
    expect([...mockContentsByUri.keys()]).toEqual(["file:///cache/photo.jpg"]);
  });
});
