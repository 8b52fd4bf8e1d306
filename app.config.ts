import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const APPLICATION_ID = "app.sostenuto";
const BACKGROUND_COLOR = "#000000";
const ACCENT_COLOR = "#d4af37";

const microphonePermission = "Sostenuto uses the microphone for the tuner and to record your playing.";
const cameraPermission = "Sostenuto uses the camera to record your playing and to take your profile photo.";
const photosPermission = "Sostenuto opens your library so that you can choose a profile photo.";

const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;

const config: ExpoConfig = {
  name: "Sostenuto",
  slug: "sostenuto",
  scheme: "sostenuto",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BACKGROUND_COLOR },
    // Expo's template requests these. The app keeps its files in its own directory and draws no overlay.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-localization",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: true }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-image-picker", { photosPermission, cameraPermission, microphonePermission }],
    // No options: supportsBackgroundPlayback set to false removes the iOS audio mode that the metronome needs.
    "expo-video",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
  ],
};

/** An upload holds a whole video, about 75 MB, and a copy of up to 32 MB of it in Android's Java heap. */
function withLargeHeap(appConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(appConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:largeHeap"] = "true";
    return manifestConfig;
  });
}

export default withLargeHeap(config);
