import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { CommunityCounts } from "@/types/userStats";

import { fetchUserStats, writeUserStats } from "./userStats";

/** Subcollections of userStats/{uid}. Each holds one empty document for each counted post or room. */
const COLLECTIONS_BY_METRIC: Record<keyof CommunityCounts, string> = {
  winCount: "wins",
  roomsJoinedCount: "joinedRooms",
};

/** Counts `sourceId`, the id of a win post or a room, once toward `metric`, and awards the badges reached. */
export async function recordCommunityActivity(
  dependencies: FunctionDependencies,
  uid: string,
  metric: keyof CommunityCounts,
  sourceId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const sources = firestore.collection(`userStats/${uid}/${COLLECTIONS_BY_METRIC[metric]}`);

  await firestore.runTransaction(async (transaction) => {
    const [account, source, storedStats, countSnapshot] = await Promise.all([
      fetchAccount(firestore, uid, transaction),
      transaction.get(sources.doc(sourceId)),
      fetchUserStats(firestore, uid, transaction),
      transaction.get(sources.count()),
    ]);
    if (isDeletedAccount(account) || source.exists) return;

    transaction.create(source.ref, {});
    writeUserStats(dependencies, uid, transaction, storedStats, { [metric]: countSnapshot.data().count + 1 });
  });
}
