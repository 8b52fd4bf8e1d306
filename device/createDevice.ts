import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";

import { appState, type AppStateMonitor } from "./appState";
import { type AudioDevice, createAudioDevice } from "./audio/createAudioDevice";
import { type Connectivity, connectivity } from "./connectivity";
import { type DatePicker, datePicker } from "./datePicker";
import { type Haptics, haptics } from "./haptics";
import { type KeepAwake, keepAwake } from "./keepAwake";
import type { KeyValueStorage } from "./keyValueStorage";
import { type Locale, locale } from "./locale";
import type { PasskeyClient } from "./passkeyClient";
import { type PhotoPicker, photoPicker } from "./photoPicker";
import type { PushGateway } from "./pushGateway";
import { type RecordingDevice, recordingDevice } from "./recording/recordingDevice";
import { type Sharing, sharing } from "./sharing";
import { type TimePicker, timePicker } from "./timePicker";

export interface Device {
  appState: AppStateMonitor;
  audio: AudioDevice;
  connectivity: Connectivity;
  datePicker: DatePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  passkeys: PasskeyClient;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  recording: RecordingDevice;
  sharing: Sharing;
  storage: KeyValueStorage;
  timePicker: TimePicker;
  /** A random id for a record that the phone creates. */
  createId(): string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens `url` in another app, such as the mail app. */
  openUrl(url: string): Promise<unknown>;
}

/** The entry passes `pushGateway` and `passkeys`, whose native modules exist only in the app's own build. */
export function createDevice({ pushGateway, passkeys }: Pick<Device, "pushGateway" | "passkeys">): Device {
  return {
    appState,
    audio: createAudioDevice(),
    connectivity,
    datePicker,
    haptics,
    keepAwake,
    locale,
    passkeys,
    photoPicker,
    pushGateway,
    recording: recordingDevice,
    sharing,
    storage: AsyncStorage,
    timePicker,
    createId: randomUUID,
    openSettings,
    openUrl: openURL,
  };
}
