import { getPairId } from "@/domain/pairId";
import { createInvitation } from "@/domain/sharedStreak";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { refreshSharedStreak } from "@/functions/sharedStreaks/refreshSharedStreak";
import type { LocalDate } from "@/types/common";
import type { SharedStreak } from "@/types/sharedStreak";

/** A streak that was accepted on `startDate`. Its count and status follow from the two users' daily totals. */
export async function seedSharedStreak(
  dependencies: FunctionDependencies,
  userIds: SharedStreak["userIds"],
  startDate: LocalDate,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const pairId = getPairId(...userIds);
  const streak: SharedStreak = { ...createInvitation(...userIds, now), status: "active", startDate };
  await dependencies.firestore.doc(`sharedStreaks/${pairId}`).set(streak);
  await refreshSharedStreak(dependencies, pairId, now);
}
