import { execFileSync } from "node:child_process";

import { OFFLINE_EXPO_VARIABLES, ROOT_DIRECTORY } from "@/scripts/runCommand";

function introspectNativeConfig(passkeyDomain: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT_DIRECTORY,
      encoding: "utf8",
      env: {
        ...process.env,
        ...OFFLINE_EXPO_VARIABLES,
        EXPO_PUBLIC_PASSKEY_DOMAIN: passkeyDomain,
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectNativeConfig("sostenuto.example");

function listAndroidPermissions(): string[] {
  return android.manifest.manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);
}

test.each(["NSMicrophoneUsageDescription", "NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"])(
  "iOS explains %s in the app's own words",
  (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Sostenuto /);
  },
);

test("iOS keeps audio playing in the background", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
});

test("iOS associates the passkey domain", () => {
  expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
    "webcredentials:sostenuto.example",
  ]);
});

test("iOS associates no domain when EXPO_PUBLIC_PASSKEY_DOMAIN is empty", () => {
  expect(introspectNativeConfig("").ios.entitlements).not.toHaveProperty([
    "com.apple.developer.associated-domains",
  ]);
});

test.each(["RECORD_AUDIO", "CAMERA", "FOREGROUND_SERVICE_MEDIA_PLAYBACK"])("Android requests %s", (name) => {
  expect(listAndroidPermissions()).toContain(`android.permission.${name}`);
});

test.each(["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
  "Android does not request %s",
  (name) => {
    expect(listAndroidPermissions()).not.toContain(`android.permission.${name}`);
  },
);

test("Android gives the app a large heap for video uploads", () => {
  expect(android.manifest.manifest.application[0].$["android:largeHeap"]).toBe("true");
});
