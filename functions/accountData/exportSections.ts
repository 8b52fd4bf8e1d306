import type { Firestore, Query } from "firebase-admin/firestore";

/**
 * The lists of the JSON export, by key. A query selects fields where its documents also hold a credential or
 * something that another user wrote.
 */
export function getExportSections(firestore: Firestore, uid: string): Record<string, Query> {
  const user = firestore.doc(`users/${uid}`);
  const queryOwned = (collectionId: string, ownerField: string) =>
    firestore.collection(collectionId).where(ownerField, "==", uid);
  const queryShared = (collectionId: string, memberField: string) =>
    firestore.collection(collectionId).where(memberField, "array-contains", uid);

  return {
    pieces: user.collection("pieces"),
    sessions: user.collection("sessions"),
    recordings: user.collection("recordings"),
    sparks: user.collection("sparks"),
    pieceStats: user.collection("pieceStats"),
    yearlyTotals: firestore.collection(`userStats/${uid}/yearlyTotals`),
    posts: queryOwned("posts", "authorId"),
    comments: firestore.collectionGroup("comments").where("authorId", "==", uid),
    cheers: firestore.collectionGroup("cheers").where("userId", "==", uid),
    sharedStreaks: queryShared("sharedStreaks", "userIds").select(
      "userIds",
      "status",
      "current",
      "startDate",
      "lastBothDate",
    ),
    hostedRooms: queryOwned("rooms", "hostId").select(
      "name",
      "topic",
      "capacity",
      "visibility",
      "state",
      "createdAt",
    ),
    roomMessages: firestore.collectionGroup("messages").where("authorId", "==", uid),
    threads: queryShared("threads", "memberIds").select("kind", "name", "memberIds"),
    threadReadReceipts: user.collection("threadReadReceipts"),
    messages: firestore.collectionGroup("messages").where("senderId", "==", uid),
    blocks: queryOwned("blocks", "blockerId"),
    reports: queryOwned("reports", "reporterId").select("target", "reason", "details", "createdAt"),
    passkeys: queryOwned("passkeys", "uid").select("providerName", "createdAt", "lastUsedAt"),
    pushTokens: queryOwned("pushTokens", "userId").select("registeredAt"),
  };
}
