import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { readPorts } from "@/dev/environment";
import { LOOPBACK_HOST } from "@/dev/project";
import { ROOT_DIRECTORY } from "@/scripts/runCommand";

import { runProcess } from "./childProcesses";
import { type RequestHandler, startHttpServer } from "./httpServer";
import type { ShutdownStack } from "./ShutdownStack";

const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".png": "image/png",
  ".ttf": "font/ttf",
};

/** Answers a path that names no file with index.html, so that every route can be opened directly. */
function createStaticHandler(directory: string): RequestHandler {
  return async (_request, response, url) => {
    const requestedPath = path.join(directory, url.pathname);
    const isFile = path.extname(requestedPath) !== "" && existsSync(requestedPath);
    const filePath = isFile ? requestedPath : path.join(directory, "index.html");
    const content = await readFile(filePath);
    response.setHeader("Content-Type", CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream");
    response.end(content);
  };
}

/** Exports the dev entry for the browser, with production React, and serves it on the app port. */
export async function startWebPreview(shutdown: ShutdownStack): Promise<void> {
  const { app: port } = readPorts();
  const outputDirectory = path.join(DEV_PROJECT_DIRECTORY, ".cache", `web-${port}`);
  // Minifying is slow and makes stack traces unreadable.
  await runProcess(
    shutdown,
    ["expo", "export", "--platform=web", "--no-minify", `--output-dir=${outputDirectory}`],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  await startHttpServer(shutdown, createStaticHandler(outputDirectory), LOOPBACK_HOST, port);
}
