import { type DocumentData, type DocumentReference, setDoc } from "firebase/firestore";
import { z } from "zod";

import { getErrorReason } from "@/types/appError";

import { fetchVisibleDocument } from "./documents";
import { awaitRequest } from "./errors";

/**
 * Creates a document that the rules never let a client update. A write can commit after its timeout, and the rules
 * then refuse the retry, so a refusal counts as success when the document exists.
 */
export async function createDocumentOnce(reference: DocumentReference, data: DocumentData): Promise<void> {
  try {
    await awaitRequest(setDoc(reference, data));
  } catch (error) {
    if (getErrorReason(error) !== "permissionDenied") throw error;
    if ((await fetchVisibleDocument(reference, z.object({}))) === null) throw error;
  }
}
