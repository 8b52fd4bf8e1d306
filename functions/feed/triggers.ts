import { onDocumentUpdated, onDocumentWritten } from "firebase-functions/v2/firestore";

import { getSharedTitle } from "@/domain/posts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { buddySchema } from "@/types/buddy";
import { pieceSchema } from "@/types/piece";
import { storedPostSchema } from "@/types/post";
import { sessionSchema } from "@/types/session";

import { syncBuddyFeeds } from "./buddyFeeds";
import { fanOutPracticingNow } from "./practicingBuddies";
import { syncPracticingNow } from "./practicingNow";
import { publishPost } from "./publishPost";
import { purgePostDependents } from "./purge";
import { syncPreviewsOfRecording } from "./recordingPreviews";
import { syncAllSessionCards, syncSessionCard } from "./sessionCards";

export function createFeedTriggers(dependencies: FunctionDependencies) {
  async function syncSharedActivity(uid: string): Promise<void> {
    await Promise.all([syncAllSessionCards(dependencies, uid), syncPracticingNow(dependencies, uid)]);
  }

  async function hasSessions(uid: string, pieceId: string): Promise<boolean> {
    const sessions = dependencies.firestore.collection(`users/${uid}/sessions`);
    return !(await sessions.where("pieceId", "==", pieceId).limit(1).get()).empty;
  }

  return {
    updateFeedsOnPostWrite: onDocumentWritten(
      { document: "posts/{postId}", retry: true },
      async ({ data }) => {
        const before = parseOptionalDocument(data?.before, storedPostSchema);
        const after = parseOptionalDocument(data?.after, storedPostSchema);
        if (after === null || before?.kind === "deleted") return;
        if (after.kind === "deleted") await purgePostDependents(dependencies, after.id);
        else if (after.createdAt !== before?.createdAt) await publishPost(dependencies, after);
      },
    ),

    updateFeedsOnBuddyWrite: onDocumentWritten(
      { document: "buddies/{pairId}", retry: true },
      async ({ data }) => {
        const before = parseOptionalDocument(data?.before, buddySchema);
        const after = parseOptionalDocument(data?.after, buddySchema);
        const acceptedBuddy = [before, after].find((buddy) => buddy?.status === "accepted");
        if (acceptedBuddy) await syncBuddyFeeds(dependencies, acceptedBuddy.userIds);
      },
    ),

    updateFeedsOnPracticingNowWrite: onDocumentWritten(
      { document: "practicingNow/{uid}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("startedAt") === data?.after.get("startedAt")) return;
        await fanOutPracticingNow(dependencies, params.uid);
      },
    ),

    updateFeedsOnSessionWrite: onDocumentWritten(
      { document: "users/{uid}/sessions/{sessionId}", retry: true },
      async ({ data, params: { uid } }) => {
        const localDates = [data?.before, data?.after].flatMap(
          (snapshot) => parseOptionalDocument(snapshot, sessionSchema)?.localDate ?? [],
        );
        await Promise.all([
          ...[...new Set(localDates)].map((localDate) => syncSessionCard(dependencies, uid, localDate)),
          syncPracticingNow(dependencies, uid),
        ]);
      },
    ),

    updateFeedsOnPieceWrite: onDocumentWritten(
      { document: "users/{uid}/pieces/{pieceId}", retry: true },
      async ({ data, params }) => {
        const before = parseOptionalDocument(data?.before, pieceSchema);
        const after = parseOptionalDocument(data?.after, pieceSchema);
        if (getSharedTitle(before) === getSharedTitle(after)) return;
        // A created piece has sessions only after an undone deletion, or when the phone synced them first.
        const isUnused = before === null && !(await hasSessions(params.uid, params.pieceId));
        await (isUnused ? syncPracticingNow(dependencies, params.uid) : syncSharedActivity(params.uid));
      },
    ),

    updateFeedsOnSettingsChange: onDocumentUpdated(
      { document: "users/{uid}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("sharesActivity") === data?.after.get("sharesActivity")) return;
        await syncSharedActivity(params.uid);
      },
    ),

    updateFeedsOnRecordingWrite: onDocumentWritten(
      { document: "users/{uid}/recordings/{recordingId}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("isUploaded") === data?.after.get("isUploaded")) return;
        await syncPreviewsOfRecording(dependencies, params.uid, params.recordingId);
      },
    ),
  };
}
