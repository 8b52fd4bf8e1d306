import { CommandError } from "./runCommand";

export const MAX_APP_BUNDLE_BYTES = 8_000_000;

// Metro's source maps start a project path with a slash, and esbuild's metafile does not.
const NON_PRODUCTION_PATTERN = /^\/?(dev|__tests__|benchmarks)\//;

export function assertOnlyProductionSources(bundleName: string, sourcePaths: string[]): void {
  const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATTERN.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new CommandError(`The ${bundleName} bundle contains ${forbiddenPaths.join(", ")}`);
  }
}

export function assertAppBundleSize(bundleName: string, byteCount: number): void {
  if (byteCount > MAX_APP_BUNDLE_BYTES) {
    throw new CommandError(
      `The ${bundleName} bundle has ${byteCount} bytes; the limit is ${MAX_APP_BUNDLE_BYTES}`,
    );
  }
}
