import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { connectStorageEmulator, getStorage } from "firebase/storage";
import { randomUUID } from "node:crypto";

import { openResources } from "@/__tests__/support/cleanup";
import { type Api, createApi } from "@/api/createApi";
import type { FirebaseClients } from "@/api/firebaseClients";
import { getLoopbackUrl, readPorts } from "@/dev/environment";
import { FIREBASE_OPTIONS, LOOPBACK_HOST } from "@/dev/project";

export interface TestClient {
  api: Api;
  firebase: FirebaseClients;
}

/** The app's real api on the emulators, signed out. */
export function createTestClient(): TestClient {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  openResources.add(() => deleteApp(app));
  const firebase = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    storage: getStorage(app),
  };
  const ports = readPorts();
  connectAuthEmulator(firebase.auth, getLoopbackUrl("auth"), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);
  connectStorageEmulator(firebase.storage, LOOPBACK_HOST, ports.storage);
  return { api: createApi(firebase), firebase };
}
