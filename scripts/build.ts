import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { buildProductionFunctions } from "./bundleFunctions";
import { assertAppBundleSize, assertOnlyProductionSources } from "./releaseChecks";
import { OFFLINE_EXPO_VARIABLES, ROOT_DIRECTORY, runCommand, runScript } from "./runCommand";

const PLATFORMS = ["ios", "android"] as const;
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "dist", "app");

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function printSize(bundleName: string, bundlePath: string): Promise<number> {
  const { size } = await stat(bundlePath);
  const megabytes = (size / 1_000_000).toFixed(2);
  console.log(`${bundleName.padEnd(10)} ${megabytes} MB  ${path.relative(ROOT_DIRECTORY, bundlePath)}`);
  return size;
}

runScript(async () => {
  const platformArgs = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runCommand("expo", ["export", ...platformArgs, "--source-maps", `--output-dir=${APP_DIRECTORY}`], {
    env: { ...process.env, ...OFFLINE_EXPO_VARIABLES },
  });

  console.log("");
  await printSize("functions", await buildProductionFunctions());
  const { fileMetadata } = await readJson<ExportMetadata>(path.join(APP_DIRECTORY, "metadata.json"));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(APP_DIRECTORY, fileMetadata[platform].bundle);
    assertAppBundleSize(platform, await printSize(platform, bundlePath));
    const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
    assertOnlyProductionSources(platform, sources);
  }
});
