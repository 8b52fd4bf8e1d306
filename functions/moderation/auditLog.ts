import type { Transaction } from "firebase-admin/firestore";

import type { FunctionDependencies } from "@/functions/shared/dependencies";
import { type AuditRecord, auditRecordSchema, type PageInput } from "@/types/moderation";

import { fetchPage } from "./fetchPage";

/** It takes the action's own transaction, so no action commits without its record. */
export function writeAuditRecord(
  { firestore, clock }: Pick<FunctionDependencies, "firestore" | "clock">,
  transaction: Transaction,
  fields: Omit<AuditRecord, "id" | "createdAt">,
): AuditRecord {
  const reference = firestore.collection("auditLog").doc();
  const record = { ...fields, createdAt: clock.getNow().getTime() };
  transaction.create(reference, record);
  return { id: reference.id, ...record };
}

/** The newest first. */
export function listAuditRecords({ firestore }: FunctionDependencies, input: PageInput) {
  return fetchPage(firestore.collection("auditLog"), "desc", auditRecordSchema, input);
}
