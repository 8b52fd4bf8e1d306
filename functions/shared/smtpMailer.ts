import { createTransport } from "nodemailer";

import type { Mailer } from "./dependencies";

/** `getConfig` runs at each send, because a secret has no value while the functions are being deployed. */
export function createSmtpMailer(getConfig: () => { smtpUrl: string; from: string }): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      const { smtpUrl, from } = getConfig();
      // An address object is not parsed as a list of recipients, unlike a string.
      await createTransport(smtpUrl).sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
