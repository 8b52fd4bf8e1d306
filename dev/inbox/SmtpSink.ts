import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

import { LOOPBACK_HOST } from "@/dev/project";

export type ReceivedMail = { subject: string; text: string; code: string | null };

const CODE_PATTERN = /\b\d{3} ?\d{3}\b/;

/** An SMTP server on loopback that keeps each mail instead of delivering it. */
export class SmtpSink {
  private readonly mailsByAddress = new Map<string, ReceivedMail[]>();

  private readonly server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    // The mail is stored before the sender gets its reply, so it is readable once the callable has returned.
    onData: (stream, session, reply) => {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo) this.storeMail(address, subject, text);
        reply();
      }, reply);
    },
  });

  constructor(private readonly onCode: (address: string, code: string) => void) {}

  async listen(port: number): Promise<void> {
    this.server.on("error", (error) => console.error(`[smtp] ${error.message}`));
    await once(this.server.listen(port, LOOPBACK_HOST), "listening");
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  listMails(address: string): ReceivedMail[] {
    return this.mailsByAddress.get(address) ?? [];
  }

  private storeMail(address: string, subject: string, text: string): void {
    const code = CODE_PATTERN.exec(`${subject}\n${text}`)?.[0].replace(" ", "") ?? null;
    this.mailsByAddress.set(address, [...this.listMails(address), { subject, text, code }]);
    if (code) this.onCode(address, code);
  }
}
