import type { App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getStorage } from "firebase-admin/storage";

import { readPorts, readPublicHost } from "@/dev/environment";
import { LOOPBACK_HOST, STORAGE_BUCKET } from "@/dev/project";
import { createSignedUrl } from "@/dev/storage/signedUrls";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { createSmtpMailer } from "@/functions/shared/smtpMailer";

import { FakePushSender } from "./FakePushSender";

/** The Admin SDK finds the emulators and the storage server through the variables of applyEnvironment. */
export function createDevDependencies(app: App): FunctionDependencies {
  const ports = readPorts();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    bucket: getStorage(app).bucket(STORAGE_BUCKET),
    clock: { getNow: () => new Date() },
    mailer: createSmtpMailer(() => ({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: "Sostenuto <hello@example.test>",
    })),
    pushSender: new FakePushSender(),
    urlSigner: {
      signReadUrl: async (filePath, expiresAt) =>
        createSignedUrl(`http://${readPublicHost()}:${ports.storage}`, filePath, expiresAt.getTime()),
    },
    // WebAuthn accepts no IP address as a relying party.
    passkeyConfig: { relyingPartyId: "localhost", allowedOrigins: [`http://localhost:${ports.app}`] },
  };
}
