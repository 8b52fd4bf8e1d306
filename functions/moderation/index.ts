import { onRequest } from "firebase-functions/v2/https";

import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { handleAdminRequest } from "./handleAdminRequest";

export function createModerationFunctions(dependencies: FunctionDependencies) {
  return {
    moderation: onRequest(async (request, response) => {
      const { status, body } = await handleAdminRequest(dependencies, request);
      response.status(status).set("Cache-Control", "no-store").json(body);
    }),
  };
}
