import { checkIndexes } from "@/dev/launcher/checkIndexes";
import { runProcess } from "@/dev/launcher/childProcesses";
import { findChromium } from "@/dev/launcher/prerequisites";
import { runWithShutdown } from "@/dev/launcher/ShutdownStack";
import { prepareBackend, startBackend } from "@/dev/launcher/startBackend";
import { startWebPreview } from "@/dev/launcher/webPreview";

runWithShutdown(async (shutdown, [project, ...playwrightArgs]) => {
  findChromium();
  await prepareBackend();
  console.log("Starting the emulators and exporting the browser preview...");
  await Promise.all([startBackend(shutdown), startWebPreview(shutdown)]);
  await runProcess(shutdown, [
    "playwright",
    "test",
    ...playwrightArgs,
    "--config=__tests__",
    `--project=${project}`,
  ]);
  await checkIndexes();
});
