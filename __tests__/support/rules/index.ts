import { readFileSync } from "node:fs";

import { createRulesHarness } from "./createRulesHarness";

export { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

export const { seedDocuments, createRulesUser, createSignedOutFirestore } = createRulesHarness(
  readFileSync("firestore.rules", "utf8"),
);
