import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

// The React Native build of firebase/auth exports this function, but the published types omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the user signed in across restarts. */
export function createAuthPersistence(storage: ReactNativeAsyncStorage): Persistence {
  return getReactNativePersistence(storage);
}
