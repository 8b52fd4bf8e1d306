import { addMinutes } from "date-fns/addMinutes";

import { fetchReadablePost } from "@/functions/feed/postAccess";
import { fetchPostRecording } from "@/functions/feed/recordingPreviews";
import type { FunctionDependencies } from "@/functions/shared/dependencies";
import type { Account } from "@/types/account";
import { AppError } from "@/types/appError";
import type { PostInput } from "@/types/post";
import { getRecordingFilePath } from "@/types/recording";

const URL_LIFETIME_MIN = 10;

/** A post that the caller may not read gives the same error as one without a recording. */
export async function getPostRecordingUrl(
  { firestore, clock, urlSigner }: FunctionDependencies,
  caller: Account,
  { postId }: PostInput,
): Promise<{ url: string }> {
  const post = await fetchReadablePost(firestore, caller, postId);
  const recording = post && (await fetchPostRecording(firestore, post));
  if (post === null || recording === null) {
    throw new AppError("notFound", `postId ${postId} has no available recording`);
  }
  const expiresAt = addMinutes(clock.getNow(), URL_LIFETIME_MIN);
  return {
    url: await urlSigner.signReadUrl(getRecordingFilePath(post.authorId, recording.fileId), expiresAt),
  };
}
