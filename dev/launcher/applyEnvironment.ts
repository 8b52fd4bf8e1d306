import { readPorts } from "@/dev/environment";
import { LOOPBACK_HOST, PROJECT_ID } from "@/dev/project";
import { OFFLINE_EXPO_VARIABLES } from "@/scripts/runCommand";

import type { Network } from "./network";

/** Points this process and its children at the local services, and turns off each tool's calls to outside hosts. */
export function applyEnvironment(network: Network): void {
  const ports = readPorts();
  Object.assign(process.env, {
    ...OFFLINE_EXPO_VARIABLES,
    DEV_PUBLIC_HOST: network.publicHost,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_STORAGE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.storage}`,
    NO_UPDATE_NOTIFIER: "1",
    METADATA_SERVER_DETECTION: "none",
    // Function workers have K_SERVICE set, so the Admin SDK calls the metadata server despite the line above.
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadata}`,
  });
}
