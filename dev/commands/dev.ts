import { networkInterfaces } from "node:os";

import { readPorts } from "@/dev/environment";
import { connectAdmin } from "@/dev/functions/connectAdmin";
import { runProcess } from "@/dev/launcher/childProcesses";
import { formatInstructions } from "@/dev/launcher/formatInstructions";
import { LOOPBACK_NETWORK, selectLanNetwork } from "@/dev/launcher/network";
import { runWithShutdown } from "@/dev/launcher/ShutdownStack";
import { prepareBackend, startBackend } from "@/dev/launcher/startBackend";
import { startJobScheduler } from "@/dev/launcher/startJobScheduler";
import { seedDatabase } from "@/dev/seed/seedDatabase";
import { startDemoRooms } from "@/dev/seed/startDemoRooms";
import { TEST_LOGINS } from "@/dev/seed/testLogins";
import { CommandError } from "@/scripts/runCommand";

runWithShutdown(async (shutdown, args) => {
  const unknownArg = args.find((arg) => arg !== "--lan");
  if (unknownArg) throw new CommandError(`The only option is --lan, received ${unknownArg}`);
  const isLan = args.includes("--lan");
  const network = isLan ? selectLanNetwork(networkInterfaces()) : LOOPBACK_NETWORK;
  await prepareBackend(network);

  console.log("Starting the Firebase emulators...");
  await startBackend(shutdown, { network, isInteractive: true });

  console.log("Seeding the database...");
  const dependencies = connectAdmin(shutdown);
  await seedDatabase(dependencies);
  await startDemoRooms(shutdown, dependencies);
  startJobScheduler(shutdown, dependencies);

  const ports = readPorts();
  console.log(formatInstructions(network, ports, Object.values(TEST_LOGINS)));
  await runProcess(
    shutdown,
    ["expo", "start", "dev", "--go", `--port=${ports.app}`, isLan ? "--lan" : "--localhost"],
    { env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: network.publicHost } },
  );
});
