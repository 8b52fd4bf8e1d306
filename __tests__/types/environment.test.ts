import { parseEnvironment } from "@/types/environment";

test("parseEnvironment names each missing setting", () => {
  const values = {
    EXPO_PUBLIC_FIREBASE_API_KEY: "key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "",
    EXPO_PUBLIC_FIREBASE_APP_ID: "app",
    EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET: "bucket",
  };

  expect(() => parseEnvironment(values)).toThrow(
    "EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set; EXPO_PUBLIC_SUPPORT_EMAIL is not set",
  );
});
