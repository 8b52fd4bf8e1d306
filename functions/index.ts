import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getStorage } from "firebase-admin/storage";
import { defineSecret, defineString } from "firebase-functions/params";
import { setGlobalOptions } from "firebase-functions/v2/options";

import { createFunctions } from "./createFunctions";
import { createRelayPushSender } from "./notifications/relayPushSender";
import { createSmtpMailer } from "./shared/smtpMailer";

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM");
const pushRelayUrl = defineString("PUSH_RELAY_URL", { default: "" });

setGlobalOptions({ secrets: [smtpUrl] });

const app = initializeApp();
const bucket = getStorage(app).bucket();
const passkeyDomain = process.env.PASSKEY_DOMAIN;
const passkeyAndroidOrigins = process.env.PASSKEY_ANDROID_ORIGINS?.split(",") ?? [];

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  bucket,
  clock: { getNow: () => new Date() },
  mailer: createSmtpMailer(() => ({ smtpUrl: smtpUrl.value(), from: mailFrom.value() })),
  pushSender: createRelayPushSender(() => pushRelayUrl.value()),
  urlSigner: {
    async signReadUrl(filePath, expiresAt) {
      const [url] = await bucket
        .file(filePath)
        .getSignedUrl({ version: "v4", action: "read", expires: expiresAt });
      return url;
    },
  },
  passkeyConfig: passkeyDomain
    ? {
        relyingPartyId: passkeyDomain,
        allowedOrigins: [`https://${passkeyDomain}`, ...passkeyAndroidOrigins],
      }
    : null,
});
