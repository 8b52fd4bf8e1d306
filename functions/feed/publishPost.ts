import { listBuddyIds } from "@/functions/buddies/buddyQueries";
import { fetchAccount, isDeletedAccount } from "@/functions/shared/accounts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { recordCommunityActivity } from "@/functions/stats/recordCommunityActivity";
import type { Post } from "@/types/post";

import { writePostPointer } from "./pointers";
import { fetchPost } from "./postAccess";
import { syncRecordingPreview } from "./recordingPreviews";

/**
 * Writes a pointer into the feeds of the author and of each buddy. The transaction reads the post and the buddy
 * list, so no pointer is written after a deletion or a removal has cleaned up.
 */
export function fanOutPost({ firestore }: FunctionDependencies, { id, authorId }: Post): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [post, account, buddyIds] = await Promise.all([
      fetchPost(firestore, id, transaction),
      fetchAccount(firestore, authorId, transaction),
      listBuddyIds(firestore, authorId, transaction),
    ]);
    if (post === null || isDeletedAccount(account)) return;
    for (const ownerId of [authorId, ...buddyIds]) writePostPointer(firestore, transaction, ownerId, post);
  });
}

export async function publishPost(dependencies: FunctionDependencies, post: Post): Promise<void> {
  // The preview comes first, so that the post is complete when a feed loads it.
  if (post.kind === "win" && post.recordingId !== null) await syncRecordingPreview(dependencies, post.id);
  await fanOutPost(dependencies, post);
  if (post.kind === "win") await recordCommunityActivity(dependencies, post.authorId, "winCount", post.id);
}
