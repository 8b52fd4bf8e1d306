// The "demo-" prefix makes the Firebase SDKs and the CLI refuse to contact a real project.
export const PROJECT_ID = "demo-sostenuto";
export const STORAGE_BUCKET = `${PROJECT_ID}.appspot.com`;
export const LOOPBACK_HOST = "127.0.0.1";

export const FIREBASE_OPTIONS = {
  apiKey: "demo-api-key",
  projectId: PROJECT_ID,
  storageBucket: STORAGE_BUCKET,
};
