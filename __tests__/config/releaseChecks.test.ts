import {
  assertAppBundleSize,
  assertOnlyProductionSources,
  MAX_APP_BUNDLE_BYTES,
} from "@/scripts/releaseChecks";

test.each(["/dev/ports.ts", "dev/functions/index.ts"])(
  "a bundle that contains %s is refused",
  (sourcePath) => {
    expect(() => assertOnlyProductionSources("ios", ["/index.ts", sourcePath])).toThrow(sourcePath);
  },
);

test("a bundle may contain device/ and a library's own dev directory", () => {
  const sourcePaths = ["/device/createDevice.ts", "/node_modules/expo/dev/index.js"];

  expect(() => assertOnlyProductionSources("ios", sourcePaths)).not.toThrow();
});

test("an app bundle one byte over the limit is refused", () => {
  expect(() => assertAppBundleSize("ios", MAX_APP_BUNDLE_BYTES + 1)).toThrow("the limit is");
});
