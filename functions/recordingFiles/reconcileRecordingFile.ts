import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { getRecordingFilePath, type Recording } from "@/types/recording";

/**
 * Deletes the file of a deleted recording. It also restores `isUploaded` after a second phone, which had not
 * yet seen the upload, replaced the whole document with its own copy.
 */
export async function reconcileRecordingFile(
  { firestore, bucket }: FunctionDependencies,
  uid: string,
  { before, after }: { before: Recording | null; after: Recording | null },
): Promise<void> {
  if (before === null) return;
  const reference = firestore.doc(`users/${uid}/recordings/${before.id}`);

  if (after === null) {
    // Events arrive in any order, and a queued write may have created the document again.
    if ((await reference.get()).exists) return;
    await bucket.file(getRecordingFilePath(uid, before.fileId)).delete({ ignoreNotFound: true });
  } else if (before.isUploaded && !after.isUploaded) {
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) transaction.update(reference, { isUploaded: true });
    });
  }
}
