import type { Report } from "@/types/report";

/** What a report keeps of its target. Null when the target does not exist or the reporter cannot see it. */
export type ResolvedTarget = Pick<Report, "authorId" | "content"> | null;
