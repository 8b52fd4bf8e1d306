import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Storage } from "firebase-admin/storage";

import type { Clock } from "@/types/common";

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface PushSender {
  send(token: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

export interface UrlSigner {
  /** A URL through which anyone can read the file at `filePath` until `expiresAt`. */
  signReadUrl(filePath: string, expiresAt: Date): Promise<string>;
}

export interface PasskeyConfig {
  relyingPartyId: string;
  allowedOrigins: string[];
}

/** What the functions take from outside. The production and dev entries each pass their own. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  bucket: ReturnType<Storage["bucket"]>;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  urlSigner: UrlSigner;
  /** Null where no passkey domain is configured. */
  passkeyConfig: PasskeyConfig | null;
}
