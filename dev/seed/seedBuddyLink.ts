import { applyAccept, applyRequest } from "@/domain/buddies";
import { changeBuddy } from "@/functions/buddies/changeBuddy";
import type { FunctionDependencies } from "@/functions/shared/dependencies";

/** Writes what a request and its acceptance write, without the notification and the rate limit. */
export async function seedBuddyLink(
  dependencies: FunctionDependencies,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await changeBuddy(dependencies, requesterId, addresseeId, (buddy, action) =>
    applyAccept(applyRequest(buddy, action), { ...action, actorId: addresseeId, otherId: requesterId }),
  );
}
