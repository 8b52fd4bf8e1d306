import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { admin, createUniqueEmail, readDocument, seedTestUser } from "@/__tests__/support/backend";
import { PROJECT_ID } from "@/dev/project";
import { applyOperatorAction } from "@/functions/moderation/operatorActions";

/** The child inherits the emulators' addresses from this process. */
function runScript(...parameters: string[]) {
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "scripts/operator.ts", PROJECT_ID, ...parameters],
    { env: process.env },
  );
}

test("the script grants the role to an address in any case", async () => {
  const { uid, email } = await seedTestUser();

  await runScript("grant-moderator", email.toUpperCase());

  expect(await readDocument(`accounts/${uid}`)).toMatchObject({ role: "moderator" });
});

test("the script fails with its usage for an unknown command", async () => {
  await expect(runScript("promote", createUniqueEmail())).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Usage:"),
  });
});

test("revokeModerator takes the role back", async () => {
  const { uid, email } = await seedTestUser({ account: { role: "moderator" } });

  await applyOperatorAction(admin, "revokeModerator", email);

  expect(await readDocument(`accounts/${uid}`)).toMatchObject({ role: "musician" });
});

test("deleteAccount queues the purge of a suspended account", async () => {
  const { uid, email } = await seedTestUser({ account: { status: "suspended" } });

  await applyOperatorAction(admin, "deleteAccount", email);

  expect(await readDocument(`accountDeletions/${uid}`)).not.toBeNull();
});

test("an action writes an audit record", async () => {
  const { uid, email } = await seedTestUser();

  const { id } = await applyOperatorAction(admin, "grantModerator", email);

  expect(await readDocument(`auditLog/${id}`)).toMatchObject({
    action: "grantModerator",
    actorId: "operator",
    subjectId: uid,
  });
});

test("an unknown address is an error", async () => {
  await expect(applyOperatorAction(admin, "grantModerator", createUniqueEmail())).rejects.toMatchObject({
    reason: "notFound",
  });
});
