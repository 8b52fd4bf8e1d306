import type { Firestore } from "firebase-admin/firestore";

import { fetchReadablePost } from "@/functions/feed/postAccess";
import { resolveRoom, resolveRoomMessage } from "@/functions/rooms/reportTargets";
import { canViewUser } from "@/functions/shared/accounts";
import { parseOptionalDocument } from "@/functions/shared/documents";
import { fetchProfile } from "@/functions/shared/users";
import { resolveMessage } from "@/functions/threads/resolveMessage";
import type { Account } from "@/types/account";
import { commentSchema } from "@/types/comment";
import type { ReportTarget } from "@/types/report";

import type { ResolvedTarget } from "./resolvedTarget";

async function resolvePost(firestore: Firestore, reporter: Account, postId: string): Promise<ResolvedTarget> {
  const post = await fetchReadablePost(firestore, reporter, postId);
  if (post === null) return null;
  const content =
    post.kind === "win" ? post.text : post.entries.flatMap(({ pieceTitle }) => pieceTitle ?? []).join("\n");
  return { authorId: post.authorId, content };
}

async function resolveComment(
  firestore: Firestore,
  reporter: Account,
  postId: string,
  commentId: string,
): Promise<ResolvedTarget> {
  if ((await fetchReadablePost(firestore, reporter, postId)) === null) return null;
  const snapshot = await firestore.doc(`posts/${postId}/comments/${commentId}`).get();
  const comment = parseOptionalDocument(snapshot, commentSchema);
  return comment && { authorId: comment.authorId, content: comment.text };
}

async function resolveUser(firestore: Firestore, reporter: Account, uid: string): Promise<ResolvedTarget> {
  if (!(await canViewUser(firestore, reporter, uid))) return null;
  const profile = await fetchProfile(firestore, uid);
  return profile && { authorId: uid, content: `${profile.displayName} (@${profile.handle})` };
}

export function resolveTarget(
  firestore: Firestore,
  reporter: Account,
  target: ReportTarget,
): Promise<ResolvedTarget> {
  switch (target.type) {
    case "post":
      return resolvePost(firestore, reporter, target.id);
    case "comment":
      return resolveComment(firestore, reporter, target.parentId, target.id);
    case "user":
      return resolveUser(firestore, reporter, target.id);
    case "room":
      return resolveRoom(firestore, reporter, target.id);
    case "roomMessage":
      return resolveRoomMessage(firestore, reporter, target.parentId, target.id);
    case "message":
      return resolveMessage(firestore, reporter, target.parentId, target.id);
  }
}
