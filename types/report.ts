import { z } from "zod";

import { idSchema, instantSchema } from "./common";
import { createOptionalTextSchema } from "./text";

export const MAX_REPORT_DETAILS_LENGTH = 500;
/** A post with open reports from this many users is hidden pending review. */
export const HIDING_REPORT_COUNT = 3;

export const REPORT_REASONS = ["spam", "harassment", "inappropriate", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `parentId` is the post of a "comment", the thread of a "message" and the room of a "roomMessage". */
const reportTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["post", "user", "room"]), id: idSchema }),
  z.object({ type: z.enum(["comment", "message", "roomMessage"]), id: idSchema, parentId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, "Choose a reason."),
  details: createOptionalTextSchema(MAX_REPORT_DETAILS_LENGTH),
});

export const reportInputSchema = reportFormSchema.extend({ target: reportTargetSchema });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** reports/{id}. No client can read it. */
export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  target: reportTargetSchema,
  /** The path of the reported document, which all reports of one target share. */
  targetPath: z.string(),
  /** The author of the content, the host of the room, or the reported user. */
  authorId: idSchema,
  /** A copy of the target's text at the time of the report. */
  content: z.string(),
  reason: z.enum(REPORT_REASONS),
  details: z.string().nullable(),
  state: z.enum(["open", "resolved"]),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** reportedTargets/{uid}: the `targetPath` of the user's latest reports, which the app no longer shows them. */
export const reportedTargetsSchema = z.object({ paths: z.array(z.string()) });
export type ReportedTargets = z.infer<typeof reportedTargetsSchema>;

export const createReportContract = { name: "createReport", input: reportInputSchema, output: z.null() };
