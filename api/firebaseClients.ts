import { type FirebaseOptions, initializeApp } from "firebase/app";
import { type Auth, initializeAuth, type Persistence } from "firebase/auth";
import { type Firestore, getFirestore } from "firebase/firestore";
import { type Functions, getFunctions } from "firebase/functions";
import { type FirebaseStorage, getStorage } from "firebase/storage";

import { AppError } from "@/types/appError";

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  storage: FirebaseStorage;
}

export function createFirebaseClients(options: FirebaseOptions, persistence: Persistence): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    storage: getStorage(app),
  };
}

export function getCurrentUid({ auth }: FirebaseClients): string {
  if (auth.currentUser === null) throw new AppError("unauthenticated", "auth.currentUser is null");
  return auth.currentUser.uid;
}
