import { checkIndexes } from "@/dev/launcher/checkIndexes";
import { runProcess } from "@/dev/launcher/childProcesses";
import { runWithShutdown } from "@/dev/launcher/ShutdownStack";
import { prepareBackend, startBackend } from "@/dev/launcher/startBackend";

runWithShutdown(async (shutdown, jestArgs) => {
  await prepareBackend();
  await startBackend(shutdown);
  await runProcess(shutdown, ["jest", "--maxWorkers=2", ...jestArgs, "--selectProjects", "backend"]);
  await checkIndexes();
});
