import { recordPush } from "@/dev/inbox/inboxClient";
import type { PushSender } from "@/functions/shared/dependencies";

/** Records each call in the inbox, where listPushes reads it. */
export class FakePushSender implements PushSender {
  send(token: string, title: string, body: string, data: Record<string, string>): Promise<void> {
    return recordPush(token, { title, body, data });
  }
}
