import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { applyOperatorAction, type OperatorAction } from "@/functions/moderation/operatorActions";

const ACTIONS_BY_COMMAND = new Map<string, OperatorAction>([
  ["grant-moderator", "grantModerator"],
  ["revoke-moderator", "revokeModerator"],
  ["delete-account", "deleteAccount"],
]);
const USAGE = `Usage: npm run operator -- <project id> <${[...ACTIONS_BY_COMMAND.keys()].join("|")}> <email>`;

/** The Admin SDK uses the operator's Application Default Credentials. */
async function runOperatorCommand([
  projectId,
  command = "",
  email,
  ...extraArguments
]: string[]): Promise<void> {
  const action = ACTIONS_BY_COMMAND.get(command);
  if (action === undefined || email === undefined || extraArguments.length > 0) throw new Error(USAGE);

  const app = initializeApp({ projectId });
  try {
    const dependencies = {
      firestore: getFirestore(app),
      auth: getAuth(app),
      clock: { getNow: () => new Date() },
    };
    console.log(
      JSON.stringify(await applyOperatorAction(dependencies, action, email.trim().toLowerCase()), null, 2),
    );
  } finally {
    await deleteApp(app);
  }
}

runOperatorCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
