import { json } from "node:stream/consumers";

import { HttpError, type RequestHandler, sendJson } from "@/dev/launcher/httpServer";

import type { SmtpSink } from "./SmtpSink";

/** Lets tests read the mails and pushes that the functions, in another process, have sent. */
export function createInboxHandler(smtpSink: SmtpSink): RequestHandler {
  const pushesByToken = new Map<string, unknown[]>();

  return async (request, response, url) => {
    const recipient = url.searchParams.get("recipient") ?? "";
    switch (`${request.method} ${url.pathname}`) {
      case "GET /mails":
        return sendJson(response, smtpSink.listMails(recipient));
      case "GET /pushes":
        return sendJson(response, pushesByToken.get(recipient) ?? []);
      case "POST /pushes": {
        const push = await json(request);
        pushesByToken.set(recipient, [...(pushesByToken.get(recipient) ?? []), push]);
        return sendJson(response, {});
      }
      default:
        throw new HttpError(404, `No route for ${request.method} ${url.pathname}`);
    }
  };
}
