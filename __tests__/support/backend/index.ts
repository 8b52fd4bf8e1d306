export { waitForAssertion, waitUntil } from "@/__tests__/support/waitUntil";
export { listMails, listPushes, readSignInCode } from "@/dev/inbox/inboxClient";

export * from "./admin";
export * from "./storage";
export * from "./testClient";
export * from "./testUser";
