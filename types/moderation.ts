import { z } from "zod";

import { idSchema, instantSchema, PAGE_SIZE } from "./common";
import { reportSchema } from "./report";

const MAX_NOTE_LENGTH = 1000;
const MAX_PAGE_SIZE = 100;

export type ReportAction = "resolve" | "restore" | "remove";
export type UserAction = "suspend" | "reinstate";

/** A stored report. The purge of an account sets the fields that identify that user to null. */
export const storedReportSchema = reportSchema.extend({
  reporterId: reportSchema.shape.reporterId.nullable(),
  target: reportSchema.shape.target.nullable(),
  targetPath: reportSchema.shape.targetPath.nullable(),
});
export type StoredReport = z.infer<typeof storedReportSchema>;

/** The `actorId` of an action of the operator script. */
export const OPERATOR_ID = "operator";

/** auditLog/{id}. No client can read it. The purge of an account sets that user's id to null. */
export const auditRecordSchema = z.object({
  id: idSchema,
  action: z.enum([
    "resolve",
    "restore",
    "remove",
    "suspend",
    "reinstate",
    "grantModerator",
    "revokeModerator",
    "deleteAccount",
  ]),
  actorId: idSchema.nullable(),
  /** The user whose account or content the action concerns. */
  subjectId: idSchema.nullable(),
  /** The report holds the copy of the content. Null for an action on an account. */
  reportId: idSchema.nullable(),
  /** Purged together with `subjectId`, because it may name or quote that user. */
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const actionInputSchema = z.object({
  id: idSchema,
  note: z.string().trim().min(1).max(MAX_NOTE_LENGTH).nullable().default(null),
});
export type ActionInput = z.infer<typeof actionInputSchema>;

export const pageInputSchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  /** "{createdAt}.{id}" of the previous page's last item. */
  cursor: z
    .string()
    .regex(/^\d{1,15}\.[\w-]{1,128}$/)
    .nullable()
    .default(null),
});
export type PageInput = z.infer<typeof pageInputSchema>;
