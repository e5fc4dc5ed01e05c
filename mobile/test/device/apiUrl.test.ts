import { resolveApiUrl } from "../../src/device/expo/apiUrl";

it("uses Metro's machine when no address is configured", () => {
  expect(resolveApiUrl({ metroHost: "192.0.2.7:8081", isRelease: false })).toBe(
    "http://192.0.2.7:3000",
  );
});

it("uses localhost in a debug build that has no Metro host", () => {
  expect(resolveApiUrl({ isRelease: false })).toBe("http://localhost:3000");
});

it("accepts an HTTP address in a debug build that has no Metro host", () => {
  expect(resolveApiUrl({ configuredUrl: "http://192.0.2.7:3000", isRelease: false })).toBe(
    "http://192.0.2.7:3000",
  );
});

it("removes a trailing slash", () => {
  expect(resolveApiUrl({ configuredUrl: "https://api.sanaga.example/", isRelease: true })).toBe(
    "https://api.sanaga.example",
  );
});

it.each([undefined, "", "http://api.sanaga.example"])(
  "rejects %j in a release build",
  (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, isRelease: true })).toThrow(
      "EXPO_PUBLIC_API_URL must start with https://",
    );
  },
);
