import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { connectStorageEmulator } from "firebase/storage";
import { Platform } from "react-native";

import { createAuthPersistence } from "@/api/authPersistence";
import { createApi } from "@/api/createApi";
import { createFirebaseClients } from "@/api/firebaseClients";
import { getDevServer } from "@/dev/devServer";
import { browserDatePicker } from "@/dev/fakes/browserDatePicker";
import { browserRecordingDevice } from "@/dev/fakes/browserRecordingDevice";
import { browserTimePicker } from "@/dev/fakes/browserTimePicker";
import { createBrowserAudioDevice } from "@/dev/fakes/createBrowserAudioDevice";
import { createDevPasskeyClient } from "@/dev/fakes/createDevPasskeyClient";
import { FakePushGateway } from "@/dev/fakes/FakePushGateway";
import { browserConnectivity, browserKeepAwake, browserSharing } from "@/dev/fakes/browserAdapters";
import { FIREBASE_OPTIONS } from "@/dev/project";
import { createDevice, type Device } from "@/device/createDevice";
import { registerApp } from "@/registerApp";

const isBrowser = Platform.OS === "web";

/** Replaces the adapters that have no web support. */
function createBrowserDevice(phoneDevice: Device): Device {
  return {
    ...phoneDevice,
    audio: createBrowserAudioDevice(),
    connectivity: browserConnectivity,
    keepAwake: browserKeepAwake,
    recording: browserRecordingDevice,
    sharing: browserSharing,
    datePicker: browserDatePicker,
    timePicker: browserTimePicker,
    openSettings: async () => console.info("A phone opens the app's system settings here."),
  };
}

const phoneDevice = createDevice({
  pushGateway: new FakePushGateway(AsyncStorage),
  passkeys: createDevPasskeyClient(),
});

const { host, ports } = getDevServer();
const firebase = createFirebaseClients(
  FIREBASE_OPTIONS,
  isBrowser ? browserLocalPersistence : createAuthPersistence(phoneDevice.storage),
);
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
connectFunctionsEmulator(firebase.functions, host, ports.functions);
connectStorageEmulator(firebase.storage, host, ports.storage);

registerApp({
  api: createApi(firebase),
  device: isBrowser ? createBrowserDevice(phoneDevice) : phoneDevice,
  clock: { getNow: () => new Date() },
  supportEmail: "support@example.test",
});
