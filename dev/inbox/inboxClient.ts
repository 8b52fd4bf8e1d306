import { getLoopbackUrl } from "@/dev/environment";

import type { ReceivedMail } from "./SmtpSink";

export type RecordedPush = { title: string; body: string; data: Record<string, string> };

async function callInbox(resource: "mails" | "pushes", recipient: string, init?: RequestInit) {
  const url = `${getLoopbackUrl("inbox")}/${resource}?${new URLSearchParams({ recipient })}`;
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with ${response.status}`);
  return response.json();
}

/** Oldest first. */
export function listMails(email: string): Promise<ReceivedMail[]> {
  return callInbox("mails", email);
}

export async function readSignInCode(email: string): Promise<string> {
  const code = (await listMails(email)).at(-1)?.code;
  if (!code) throw new Error(`The SMTP sink holds no sign-in code for ${email}`);
  return code;
}

/** Oldest first. */
export function listPushes(token: string): Promise<RecordedPush[]> {
  return callInbox("pushes", token);
}

export async function recordPush(token: string, push: RecordedPush): Promise<void> {
  await callInbox("pushes", token, { method: "POST", body: JSON.stringify(push) });
}
