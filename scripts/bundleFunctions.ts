import { build, type BuildOptions } from "esbuild";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { assertOnlyProductionSources } from "./releaseChecks";
import { ROOT_DIRECTORY } from "./runCommand";

/** Left out of the bundle: Cloud Functions installs them from the generated package.json. */
const SERVER_PACKAGES = ["firebase-admin", "firebase-functions", "@simplewebauthn/server", "nodemailer"];

export function getFunctionsBuildOptions(entryPath: string, outputDirectory: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    external: SERVER_PACKAGES,
    sourcemap: true,
    metafile: true,
  } satisfies BuildOptions;
}

async function readInstalledVersion(packageName: string): Promise<string> {
  const manifestPath = path.join(ROOT_DIRECTORY, "node_modules", packageName, "package.json");
  const manifest: { version: string } = JSON.parse(await readFile(manifestPath, "utf8"));
  return manifest.version;
}

/** Replaces outputDirectory with a package that pins the server packages to the versions that the tests ran. */
export async function createFunctionsPackage(outputDirectory: string): Promise<void> {
  const dependencies: Record<string, string> = {};
  for (const packageName of SERVER_PACKAGES) {
    dependencies[packageName] = await readInstalledVersion(packageName);
  }
  const manifest = { name: "sostenuto-functions", private: true, main: "index.js", dependencies };

  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}

/** Builds the directory that firebase.json deploys, and returns the bundle's path. */
export async function buildProductionFunctions(): Promise<string> {
  const outputDirectory = path.join(ROOT_DIRECTORY, "dist", "functions");
  const options = getFunctionsBuildOptions("functions/index.ts", outputDirectory);
  await createFunctionsPackage(outputDirectory);
  const { metafile } = await build(options);
  assertOnlyProductionSources("functions", Object.keys(metafile.inputs));
  return options.outfile;
}
