import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { before, test } from "node:test";
import { fileURLToPath } from "node:url";

// Exports the Android and iOS bundles, then checks what a release would ship.

const APP_DIRECTORY = fileURLToPath(new URL("../mobile", import.meta.url));
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, "dist");
const MAX_BYTECODE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 2_500_000;
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_PROMPTS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function runTool(...commandArguments) {
  return execFileSync("npx", commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.sanaga.example" },
    encoding: "utf8",
    maxBuffer: 50_000_000,
  });
}

function readJson(...pathSegments) {
  return JSON.parse(readFileSync(join(...pathSegments), "utf8"));
}

/** Gradle merges these into the app's manifest, where introspection does not show them. */
function listLibraryPermissions() {
  const expoModules = JSON.parse(
    runTool("expo-modules-autolinking", "resolve", "--platform", "android", "--json"),
  ).modules;
  const reactNativeModules = JSON.parse(
    runTool("expo-modules-autolinking", "react-native-config", "--platform", "android", "--json"),
  ).dependencies;
  const projects = [
    ...expoModules.flatMap((module) => module.projects),
    ...Object.values(reactNativeModules).map((module) => module.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const nativeConfig = JSON.parse(runTool("expo", "config", "--type", "introspect", "--json"))
  ._internal.modResults;
const { manifest } = nativeConfig.android.manifest;

before(() => {
  runTool("expo", "export", "--platform", "android", "--platform", "ios", "--source-maps");
});

test("Android asks for the expected permissions only", () => {
  const entries = manifest["uses-permission"].map((entry) => entry.$);
  const permissions = new Set([
    ...entries.map((entry) => entry["android:name"]),
    ...listLibraryPermissions(),
  ]);
  for (const entry of entries) {
    if (entry["tools:node"] === "remove") permissions.delete(entry["android:name"]);
  }
  assert.deepEqual(
    [...permissions].sort(),
    EXPECTED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
});

test("Android backup and cleartext traffic are off", () => {
  const attributes = manifest.application[0].$;
  assert.deepEqual(
    [attributes["android:allowBackup"], attributes["android:usesCleartextTraffic"]],
    ["false", "false"],
  );
});

test("Firebase Messaging does not register at startup", () => {
  const entry = manifest.application[0]["meta-data"].find(
    ({ $ }) => $["android:name"] === "firebase_messaging_auto_init_enabled",
  );
  assert.equal(entry?.$["android:value"], "false");
});

test("iOS has no push entitlement", () => {
  assert.deepEqual(nativeConfig.ios.entitlements, {});
});

test("a release bundle is refused for an API address without TLS", () => {
  const { stderr } = spawnSync("npx", ["expo", "export", "--output-dir", "dist/refused"], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "http://api.sanaga.example" },
    encoding: "utf8",
  });
  assert.match(stderr, /needs an https:\/\/ EXPO_PUBLIC_API_URL/);
});

test("iOS declares the expected permission prompts only", () => {
  assert.deepEqual(
    Object.keys(nativeConfig.ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    EXPECTED_IOS_PROMPTS,
  );
});

for (const language of ["fr", "en"]) {
  test(`every iOS prompt has ${language} text`, () => {
    const prompts = readJson(APP_DIRECTORY, `assets/locales/${language}.json`).ios;
    assert.deepEqual(
      Object.keys(prompts)
        .filter((key) => prompts[key])
        .sort(),
      EXPECTED_IOS_PROMPTS,
    );
  });
}

for (const platform of ["android", "ios"]) {
  const readMetadata = () => readJson(OUTPUT_DIRECTORY, "metadata.json").fileMetadata[platform];
  const getFileSize = (path) => statSync(join(OUTPUT_DIRECTORY, path)).size;

  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const { sources } = readJson(OUTPUT_DIRECTORY, `${readMetadata().bundle}.map`);
    assert.ok(sources.some((source) => source.endsWith("src/App.tsx")));
    assert.deepEqual(
      sources.filter(
        (source) => !source.includes("node_modules/") && /(^|\/)(dev|test)\//.test(source),
      ),
      [],
    );
  });

  test(`the ${platform} bytecode is within its size limit`, (context) => {
    const byteCount = getFileSize(readMetadata().bundle);
    context.diagnostic(`${byteCount} bytes`);
    assert.ok(byteCount <= MAX_BYTECODE_BYTES);
  });

  test(`the ${platform} assets are within their size limit`, (context) => {
    const paths = new Set(readMetadata().assets.map(({ path }) => path));
    const byteCount = [...paths].reduce((sum, path) => sum + getFileSize(path), 0);
    context.diagnostic(`${byteCount} bytes`);
    assert.ok(byteCount <= MAX_ASSET_BYTES);
  });
}
