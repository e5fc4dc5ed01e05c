import { resolveApiUrl } from "../../src/device/expo/apiUrl";

it("uses Metro's machine when no address is configured", () => {
  expect(resolveApiUrl({ configuredUrl: undefined, metroHost: "192.0.2.7:8081" })).toBe(
    "http://192.0.2.7:3000",
  );
});

it("removes a trailing slash", () => {
  expect(
    resolveApiUrl({ configuredUrl: "https://api.sanaga.example/", metroHost: undefined }),
  ).toBe("https://api.sanaga.example");
});

it.each([undefined, "", "http://api.sanaga.example"])(
  "rejects %j in a release build",
  (configuredUrl) => {
    expect(() => resolveApiUrl({ configuredUrl, metroHost: undefined })).toThrow(
      "EXPO_PUBLIC_API_URL must start with https://",
    );
  },
);
