import { createAuthPersistence } from "@/api/authPersistence";
import { createApi } from "@/api/createApi";
import { createFirebaseClients } from "@/api/firebaseClients";
import { createDevice } from "@/device/createDevice";
import { createPasskeyClient } from "@/device/passkeyClient";
import { createPushGateway } from "@/device/pushGateway";
import { parseEnvironment } from "@/types/environment";

import { registerApp } from "./registerApp";

// Expo inlines a setting only where it is written out as process.env.EXPO_PUBLIC_NAME.
const environment = parseEnvironment({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET: process.env.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  EXPO_PUBLIC_PASSKEY_DOMAIN: process.env.EXPO_PUBLIC_PASSKEY_DOMAIN,
});

const device = createDevice({
  pushGateway: createPushGateway(),
  passkeys: createPasskeyClient(environment.EXPO_PUBLIC_PASSKEY_DOMAIN),
});

const firebase = createFirebaseClients(
  {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    storageBucket: environment.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
  },
  createAuthPersistence(device.storage),
);

registerApp({
  api: createApi(firebase),
  device,
  clock: { getNow: () => new Date() },
  supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
});
