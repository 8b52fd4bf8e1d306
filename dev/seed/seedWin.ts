import { randomUUID } from "node:crypto";

import { millisecondsInMinute } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { getWinId } from "@/domain/posts";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { WinInput } from "@/types/post";

export interface SeededWin extends Partial<WinInput> {
  authorId: string;
  text: string;
  minutesAgo: number;
  cheererIds?: string[];
  comments?: [authorId: string, text: string][];
}

/** Writes a win with its cheers and comments, and returns its id. The trigger fans it out. */
export async function seedWin(
  { firestore, clock }: FunctionDependencies,
  { minutesAgo, cheererIds = [], comments = [], ...fields }: SeededWin,
): Promise<string> {
  const getTimestamp = (ageMin: number) =>
    Timestamp.fromMillis(Math.round(clock.getNow().getTime() - ageMin * millisecondsInMinute));
  const reference = firestore.doc(`posts/${getWinId(fields.authorId, randomUUID())}`);
  const batch = firestore.batch().create(reference, {
    kind: "win",
    visibility: "buddies",
    recordingId: null,
    recordingPreview: null,
    hidden: false,
    createdAt: getTimestamp(minutesAgo),
    ...fields,
  });
  for (const userId of cheererIds) {
    batch.create(reference.collection("cheers").doc(userId), {
      userId,
      createdAt: getTimestamp(minutesAgo / 2),
    });
  }
  for (const [index, [authorId, text]] of comments.entries()) {
    const createdAt = getTimestamp(minutesAgo / (index + 2));
    batch.create(reference.collection("comments").doc(), { authorId, text, createdAt });
  }
  await batch.commit();
  return reference.id;
}
